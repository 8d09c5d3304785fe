import { addEventListener, configure } from '@react-native-community/netinfo';
import { getAdapter } from 'axios';

import { attachSocketHandlers, type NetworkService } from '../network';

/** React Native's WebSocket takes headers, which the DOM type does not declare. */
type NativeWebSocket = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => WebSocket;

export function createNetworkService(apiUrl: string): NetworkService {
  // The default probe goes to Google. `configure` drops listeners, so it precedes them.
  configure({ reachabilityUrl: `${apiUrl}/reachability` });

  return {
    apiUrl,
    // Expo's fetch cannot upload a form part from a URI.
    sendRequest: getAdapter('xhr'),

    openSocket(url, token, handlers) {
      const headers = { Authorization: `Bearer ${token}` };
      const socket = new (WebSocket as unknown as NativeWebSocket)(url, null, { headers });
      return attachSocketHandlers(socket, handlers);
    },

    onConnectivityChange: (handler) =>
      addEventListener(({ isConnected, isInternetReachable }) =>
        // Both are null while unknown.
        handler(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
