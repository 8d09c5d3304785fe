import * as fc from 'fast-check';

import { buildPlan, createHeadlessDevice, signInAs } from '../../../test/factories';
import { RETRYABLE_MODES } from '../../../test/StubServer';

const ACCOUNT_IDS = ['sam', 'alex'];
const END_KINDS = ['check-in', 'cancel'];

const stepArbitrary = fc.record({
  operation: fc.constantFrom(
    'start',
    'extend',
    ...END_KINDS,
    'flush',
    'restart',
    'signIn',
    'signOut',
  ),
  accountId: fc.constantFrom(...ACCOUNT_IDS),
  serverMode: fc.oneof(fc.constant('healthy'), fc.constantFrom(...RETRYABLE_MODES)),
  // How far a running flush gets before the next step interrupts it.
  microtaskCount: fc.nat(120),
});

/** Applies steps to the app, and records what the user asked for. */
class Simulation {
  ownerByTripId = new Map();
  openTripIdByAccount = new Map();
  endedTripIds = new Set();

  constructor(device, server) {
    Object.assign(this, { device, server });
  }

  async runStep({ operation, accountId, serverMode, microtaskCount }) {
    this.server.mode = serverMode;
    if (operation === 'restart') await this.device.restartProcess().session.restoreState();
    else if (operation === 'signIn') await signInAs(this.device, accountId);
    else if (operation === 'signOut') await this.device.services.session.endSession();
    else if (operation !== 'flush') await this.enqueueCommand(operation);

    this.device.services.queue.flushEntries();
    for (let count = 0; count < microtaskCount; count += 1) await Promise.resolve();
  }

  async enqueueCommand(kind) {
    const { queue, session } = this.device.services;
    const accountId = session.getSignedInAccountId();
    const tripId = this.openTripIdByAccount.get(accountId);
    if (accountId && !tripId) {
      const plan = buildPlan();
      this.ownerByTripId.set(plan.id, accountId);
      this.openTripIdByAccount.set(accountId, plan.id);
      await queue.enqueueCommand(plan.id, { kind: 'start', plan });
    } else if (tripId && kind !== 'start') {
      await queue.enqueueCommand(tripId, { kind, dueAt: '2027-01-09T00:00:00Z' });
      if (kind === 'extend') return;
      this.endedTripIds.add(tripId);
      this.openTripIdByAccount.delete(accountId);
    }
  }

  async flushEveryAccount() {
    await jest.advanceTimersByTimeAsync(0);
    this.server.mode = 'healthy';
    for (const accountId of ACCOUNT_IDS) {
      await signInAs(this.device, accountId);
      await this.device.services.queue.flushEntries();
    }
  }
}

test('no check-in is lost, or sent for the wrong trip or account', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    async (steps) => {
      const { device, server } = await createHeadlessDevice();
      const simulation = new Simulation(device, server);

      for (const step of steps) await simulation.runStep(step);
      await simulation.flushEveryAccount();

      const endRequests = server.requests.filter(({ action }) => END_KINDS.includes(action));
      const openTrips = [...server.trips.values()].filter((trip) => trip.status === 'active');
      expect(new Set(endRequests.map(({ tripId }) => tripId))).toEqual(simulation.endedTripIds);
      expect(new Set(openTrips.map(({ id }) => id))).toEqual(
        new Set(simulation.openTripIdByAccount.values()),
      );
      expect(
        server.requests.filter(
          ({ tripId, accountId }) => simulation.ownerByTripId.get(tripId) !== accountId,
        ),
      ).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 400 });
});
