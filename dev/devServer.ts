import type { NotificationData } from '../src/adapters/notifications';

/** The dev server's clock, and everything that its fake transports have sent. */
export interface DevSnapshot {
  server_time: string;
  pushes: {
    message_id: number;
    token: string;
    title: string;
    body: string;
    data: NotificationData;
  }[];
  emails: { to: string; subject: string; text: string }[];
}

export async function fetchSnapshot(apiUrl: string): Promise<DevSnapshot> {
  return (await fetch(`${apiUrl}/dev/snapshot`)).json();
}

/** The server sweeps deadlines before it answers. */
export async function advanceServerClock(apiUrl: string, durationMs: number): Promise<DevSnapshot> {
  const response = await fetch(`${apiUrl}/dev/clock/advance`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ seconds: Math.ceil(durationMs / 1000) }),
  });
  return response.json();
}
