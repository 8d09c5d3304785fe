import * as Notifications from 'expo-notifications';

import { push } from '../notifications';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const DATA = { kind: 'alert', trip_id: 'trip' };
const RESPONSE = {
  notification: { date: 1, request: { identifier: 'id', content: { data: DATA } } },
};

beforeEach(() => {
  const { getLastNotificationResponse, clearLastNotificationResponse } = Notifications;
  getLastNotificationResponse.mockReturnValue(RESPONSE);
  clearLastNotificationResponse.mockImplementation(() =>
    getLastNotificationResponse.mockReturnValue(null),
  );
});

test('a launch tap that also reaches the listener is reported once', () => {
  const handler = jest.fn();

  push.onOpen(handler);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);

  expect(handler.mock.calls).toEqual([[DATA]]);
});

test('a launch tap is not reported on the next launch', () => {
  const handler = jest.fn();
  push.onOpen(() => {});

  push.onOpen(handler);

  expect(handler).not.toHaveBeenCalled();
});
