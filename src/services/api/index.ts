import type { AxiosInstance } from 'axios';

import { AccountService } from './account.service';
import { AlertService } from './alert.service';
import { ContactService } from './contact.service';
import { TrackService } from './track.service';
import { TripService } from './trip.service';
import { WalkService } from './walk.service';

export interface Api {
  account: AccountService;
  alerts: AlertService;
  contacts: ContactService;
  tracks: TrackService;
  trips: TripService;
  walks: WalkService;
}

export function createApi(http: AxiosInstance): Api {
  return {
    account: new AccountService(http),
    alerts: new AlertService(http),
    contacts: new ContactService(http),
    tracks: new TrackService(http),
    trips: new TripService(http),
    walks: new WalkService(http),
  };
}
