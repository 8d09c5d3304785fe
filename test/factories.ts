import { randomUUID } from 'node:crypto';

import { HOUR_MS, SECOND_MS } from '@/constants/time';

import { StubServer } from './StubServer';
import { TestDevice } from './TestDevice';

export const NOW = Date.parse('2027-01-08T00:00:00Z');
/** 0.111 km apart. */
export const POINT_A = { lat: -33.4245, lng: 151.342 };
export const POINT_B = { lat: -33.4255, lng: 151.342 };

export function buildPlan(overrides) {
  return {
    id: randomUUID(),
    title: 'Bouddi loop',
    due_at: new Date(NOW + 2 * HOUR_MS).toISOString(),
    grace_min: 30,
    share_location: true,
    contact_ids: ['alex'],
    ...overrides,
  };
}

export function buildOpenTrip(planOverrides, overrides) {
  const plan = buildPlan({ status: 'active', ...planOverrides });
  return { plan, confirmed: plan, queuedDueAt: null, isEndQueued: false, ...overrides };
}

export function buildFix(elapsedSeconds, overrides) {
  return { ...POINT_A, accuracyM: 5, timestamp: NOW + elapsedSeconds * SECOND_MS, ...overrides };
}

export function signInAs(device, accountId) {
  return device.services.session.beginSession({ token: accountId, profile: { id: accountId } });
}

/** Sam's phone with no screen mounted, under fake timers that start at NOW. */
export async function createHeadlessDevice() {
  jest.useFakeTimers({ now: NOW });
  const server = new StubServer();
  const device = new TestDevice(server);
  await device.services.session.restoreState();
  await signInAs(device, 'sam');
  return { server, device };
}

export async function createDeviceOnTrip(planOverrides) {
  const { server, device } = await createHeadlessDevice();
  const plan = buildPlan(planOverrides);
  await sendCommand(device, plan.id, { kind: 'start', plan });
  server.requests = [];
  return { server, device, tripId: plan.id };
}

/** Queues the command, flushes once, and lets the device's subscribers run. */
export async function sendCommand(device, tripId, action) {
  await device.services.queue.enqueueCommand(tripId, action);
  await device.services.queue.flushEntries();
  await jest.advanceTimersByTimeAsync(0);
}
