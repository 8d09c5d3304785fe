/** Sets up accounts and trips through the API, for both Jest and Playwright. */
import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse';
export const ROUTE = 'Putty Beach to Maitland Bay';

export class ServerFixtures {
  constructor(http) {
    this.http = http;
  }

  async request(user, method, path, data) {
    const headers = user && { Authorization: `Bearer ${user.token}` };
    return (await this.http.request({ method, url: `/v1${path}`, data, headers })).data;
  }

  async createUser(name) {
    const email = buildEmail();
    const { token, profile } = await this.request(null, 'POST', '/auth/sign-up', {
      email,
      password: PASSWORD,
      display_name: name,
    });
    const user = { ...profile, token };
    await this.request(user, 'PATCH', '/profile', { phone: '0491 570 006' });
    await this.request(user, 'PUT', '/profile/push-token', { token: user.id, platform: 'ios' });
    return user;
  }

  async linkUsers(owner, contact) {
    const link = await this.request(owner, 'POST', '/contact-links', {
      invite_code: contact.invite_code,
    });
    await this.request(contact, 'POST', `/contact-links/${link.id}/accept`);
  }

  async createLinkedUsers() {
    const [sam, alex] = await Promise.all([this.createUser('Sam'), this.createUser('Alex')]);
    await this.linkUsers(sam, alex);
    return { sam, alex };
  }

  /** Sam's active trip, due in 20 minutes with no grace, with Alex as its contact. */
  async createActiveTrip(overrides = {}) {
    const { sam, alex } = await this.createLinkedUsers();
    const { server_time } = await this.getSnapshot();
    const { id } = await this.request(sam, 'POST', '/trips', {
      id: randomUUID(),
      activity: 'hiking',
      title: 'Bouddi loop',
      description: ROUTE,
      start_lat: -33.43,
      start_lng: 151.35,
      due_at: new Date(Date.parse(server_time) + 20 * 60_000).toISOString(),
      grace_min: 0,
      share_location: true,
      contact_ids: [alex.id],
      ...overrides,
    });
    return { sam, alex, trip: await this.request(sam, 'POST', `/trips/${id}/start`) };
  }

  async createAlertedTrip(overrides) {
    const fixture = await this.createActiveTrip(overrides);
    await this.advanceMinutes(21);
    return fixture;
  }

  async getLatestTrip(user) {
    return (await this.request(user, 'GET', '/trips')).items[0];
  }

  async advanceMinutes(minutes) {
    await this.http.post('/dev/clock/advance', { seconds: minutes * 60 });
  }

  async getSnapshot() {
    return (await this.http.get('/dev/snapshot')).data;
  }

  /** Omits the owner's own `overdue` push. */
  async listContactPushKinds(trip) {
    const { pushes } = await this.getSnapshot();
    return pushes
      .filter(({ data }) => data.trip_id === trip.id && data.kind !== 'overdue')
      .map(({ data }) => data.kind);
  }

  async findLatestLink(email) {
    const { emails } = await this.getSnapshot();
    return emails.findLast(({ to }) => to === email)?.text.match(/http\S+/)[0];
  }
}

export function buildEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}
