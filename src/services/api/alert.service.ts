import type { AxiosInstance } from 'axios';

import type { Alert } from '@/types/api';

export class AlertService {
  constructor(private readonly http: AxiosInstance) {}

  async listAlerts(): Promise<Alert[]> {
    return (await this.http.get('/alerts')).data.items;
  }

  async acknowledgeAlert(tripId: string): Promise<Alert> {
    return (await this.http.post(`/alerts/${tripId}/acknowledge`)).data;
  }
}
