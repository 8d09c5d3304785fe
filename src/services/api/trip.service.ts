import type { AxiosInstance } from 'axios';

import { API_LIMITS } from '@/constants/apiLimits.generated';
import type { NewPing, Ping, Schemas, Trip, TripPlan } from '@/types/api';

export class TripService {
  constructor(private readonly http: AxiosInstance) {}

  async listTrips(scope: Schemas['TripScope'], limit?: number): Promise<Trip[]> {
    return (await this.http.get('/trips', { params: { scope, limit } })).data.items;
  }

  async savePlan(plan: TripPlan): Promise<Trip> {
    return (await this.http.post('/trips', plan)).data;
  }

  async updateTrip(tripId: string, patch: Schemas['TripPatch']): Promise<Trip> {
    return (await this.http.patch(`/trips/${tripId}`, patch)).data;
  }

  async sendCommand(tripId: string, command: 'start' | 'check-in' | 'cancel'): Promise<Trip> {
    return (await this.http.post(`/trips/${tripId}/${command}`)).data;
  }

  async extendTrip(tripId: string, request: Schemas['ExtendRequest']): Promise<Trip> {
    return (await this.http.post(`/trips/${tripId}/extend`, request)).data;
  }

  async listPings(tripId: string): Promise<Ping[]> {
    const params = { limit: API_LIMITS.PingBatch.pings.maxItems };
    return (await this.http.get(`/trips/${tripId}/pings`, { params })).data.items;
  }

  async uploadPings(tripId: string, pings: NewPing[]): Promise<void> {
    await this.http.post(`/trips/${tripId}/pings`, { pings });
  }
}
