import type { AxiosAdapter } from 'axios';

import type { Unsubscribe } from './device';

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(): void;
}

export interface NetworkService {
  /** The server's base URL, without `/v1`. */
  apiUrl: string;
  sendRequest: AxiosAdapter;
  /** Returns a function that closes the socket without calling any handler. */
  openSocket(url: string, token: string, handlers: SocketHandlers): Unsubscribe;
  /** A hint for retries and banners. It never blocks a request. */
  onConnectivityChange(handler: (isOnline: boolean) => void): Unsubscribe;
}

export function attachSocketHandlers(socket: WebSocket, handlers: SocketHandlers): Unsubscribe {
  socket.onopen = handlers.onOpen;
  socket.onmessage = (event) => handlers.onMessage(event.data);
  socket.onclose = handlers.onClose;
  return () => {
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
