import type { AxiosInstance } from 'axios';

import type { ContactLink } from '@/types/api';

export type LinkAction = 'accept' | 'decline' | 'test-alert' | 'test-alert/confirm';

export class ContactService {
  constructor(private readonly http: AxiosInstance) {}

  async listLinks(): Promise<ContactLink[]> {
    return (await this.http.get('/contact-links', { params: { limit: 100 } })).data.items;
  }

  async requestLink(inviteCode: string): Promise<ContactLink> {
    return (await this.http.post('/contact-links', { invite_code: inviteCode })).data;
  }

  async sendLinkAction(linkId: string, action: LinkAction): Promise<ContactLink> {
    return (await this.http.post(`/contact-links/${linkId}/${action}`)).data;
  }

  async removeLink(linkId: string): Promise<void> {
    await this.http.delete(`/contact-links/${linkId}`);
  }
}
