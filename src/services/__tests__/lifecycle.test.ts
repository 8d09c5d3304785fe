import { createHeadlessDevice } from '../../../test/factories';
import { startLifecycle } from '../lifecycle';

async function startApp() {
  const { server, device } = await createHeadlessDevice();
  const sockets = [];
  device.adapters.network.openSocket = (_url, _token, handlers) => {
    sockets.push(handlers);
    return () => {};
  };
  startLifecycle(device.services);
  await jest.advanceTimersByTimeAsync(0);
  return {
    server,
    device,
    sockets,
    refetchQueries: jest.spyOn(device.services.cache, 'refetchQueries'),
  };
}

test('an event refetches only its resource', async () => {
  const { sockets, refetchQueries } = await startApp();

  sockets[0].onMessage('{"type":"changed","resource":"alerts"}');

  expect(refetchQueries.mock.calls).toEqual([[['alerts']]]);
});

test('a closed socket reconnects and refetches', async () => {
  const { sockets, refetchQueries } = await startApp();
  sockets[0].onClose();
  await jest.advanceTimersByTimeAsync(1000);
  refetchQueries.mockClear();

  sockets[1].onOpen();

  expect(refetchQueries).toHaveBeenCalledWith(['alerts']);
});

test('a socket that misses its heartbeats is replaced', async () => {
  const { sockets } = await startApp();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toHaveLength(2);
});

test('a rotated push token is uploaded', async () => {
  const { server, device } = await startApp();

  device.phone.tokenChanges.emit({ token: 'rotated', platform: 'android' });
  await jest.advanceTimersByTimeAsync(0);

  expect(server.requests.at(-1).body).toEqual({ token: 'rotated', platform: 'android' });
});
