/** `npm run dev`: starts the server's dev entry, then the app's. Either one stopping stops both. */
import { concurrently } from 'concurrently';

const API_PORT = process.env.API_PORT ?? '8080';
const APP_PORT = process.env.APP_PORT ?? '8081';

console.log(`The first server build takes a few minutes. Then open http://localhost:${APP_PORT}`);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: `cargo run --manifest-path server/Cargo.toml --example dev -- --port ${API_PORT}`,
    },
    {
      name: 'app',
      command: `wait-on http-get://127.0.0.1:${API_PORT}/health && expo start dev --web --localhost --port ${APP_PORT}`,
      env: {
        EXPO_PUBLIC_API_URL: `http://127.0.0.1:${API_PORT}`,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
result.catch(() => process.exit(1));
