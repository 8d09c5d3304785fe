import type { AxiosInstance } from 'axios';

import type { Profile, Schemas, SessionResponse } from '@/types/api';

import { TEXT_DOWNLOAD } from './requestParts';

export class AccountService {
  constructor(private readonly http: AxiosInstance) {}

  async signUp(request: Schemas['SignUpRequest']): Promise<SessionResponse> {
    return (await this.http.post('/auth/sign-up', request)).data;
  }

  async signIn(request: Schemas['SignInRequest']): Promise<SessionResponse> {
    return (await this.http.post('/auth/sign-in', request)).data;
  }

  async signOut(): Promise<void> {
    await this.http.post('/auth/sign-out');
  }

  async requestMagicLink(email: string): Promise<void> {
    await this.http.post('/auth/magic-links', { email });
  }

  async redeemMagicLink(code: string): Promise<SessionResponse> {
    return (await this.http.post('/auth/magic-links/redeem', { code })).data;
  }

  async setPassword(password: string): Promise<void> {
    await this.http.put('/auth/password', { password });
  }

  async getProfile(): Promise<Profile> {
    return (await this.http.get('/profile')).data;
  }

  async updateProfile(patch: Schemas['ProfilePatch']): Promise<Profile> {
    return (await this.http.patch('/profile', patch)).data;
  }

  async correctEmail(email: string): Promise<Profile> {
    return (await this.http.put('/profile/email', { email })).data;
  }

  async regenerateInviteCode(): Promise<Profile> {
    return (await this.http.post('/profile/invite-code')).data;
  }

  async registerPushToken(request: Schemas['PushTokenRequest']): Promise<void> {
    await this.http.put('/profile/push-token', request);
  }

  async deletePushToken(): Promise<void> {
    await this.http.delete('/profile/push-token');
  }

  async exportData(): Promise<string> {
    return (await this.http.get('/profile/export', TEXT_DOWNLOAD)).data;
  }

  async deleteData(request: Schemas['NewDeletionRequest']): Promise<void> {
    await this.http.post('/deletion-requests', request);
  }
}
