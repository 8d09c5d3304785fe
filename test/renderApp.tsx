/** Renders the whole app against a real dev server. Importing this starts one for the test file. */
import './mockRoutes';

import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { AppRoot } from '@/AppRoot';

import { PASSWORD, ServerFixtures } from './serverFixtures';
import { TestDevice } from './TestDevice';

// The build that React Native resolves has no transport that works in Node.
const nodeAxios = jest.requireActual('axios/dist/node/axios.cjs');

const port = 8200 + Number(process.env.JEST_WORKER_ID);
const apiUrl = `http://127.0.0.1:${port}`;
let serverProcess;

export const server = new ServerFixtures(
  nodeAxios.create({ baseURL: apiUrl, adapter: 'http', proxy: false }),
);

configure({ asyncUtilTimeout: 20_000 });

// A real server's responses arrive between a test's steps, so updates outside `act` are expected.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

beforeAll(async () => {
  const serverArguments = ['--port', String(port), '--scratch-database', `backby_jest_${port}`];
  serverProcess = spawn('cargo', ['run', '--quiet', '--example', 'dev', '--', ...serverArguments], {
    cwd: 'server',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await new Promise((resolve, reject) => {
    createInterface(serverProcess.stdout).on(
      'line',
      (line) => line.includes('listening') && resolve(),
    );
    serverProcess.on('exit', (code) =>
      reject(new Error(`the dev server exited with code ${code}`)),
    );
  });
});

afterAll(async () => {
  if (serverProcess.kill()) await once(serverProcess, 'exit');
});

const devices = [];
afterEach(() => {
  for (const device of devices.splice(0)) stopProcess(device);
});

function stopProcess(device) {
  device.services.cache.client.clear();
  device.restartProcess();
}

/** Signed in as `user`, if given. */
export async function createDevice(user) {
  const sendRequest = (config) =>
    nodeAxios.getAdapter('http')(Object.assign(config, { proxy: false }));
  const device = new TestDevice({ apiUrl, sendRequest });
  devices.push(device);
  device.phone.handleFixes = (fixes) => device.services.locationTask.handleFixes(fixes);
  if (user) {
    await device.services.session.beginSession({ token: user.token, profile: user });
    device.restartProcess();
  }
  return device;
}

export function renderDevice(device) {
  // A finite gcTime leaves timers that keep Jest from exiting.
  device.services.cache.client.setQueryDefaults([], { gcTime: Infinity });
  render(<AppRoot adapters={device.adapters} />);
}

export async function renderApp(user) {
  const device = await createDevice(user);
  renderDevice(device);
  return device;
}

export function restartApp(device) {
  screen.unmount();
  stopProcess(device);
  renderDevice(device);
}

export function setPhoneState(device, state) {
  return act(async () => device.setPhoneState(state));
}

export async function tapButtons(...names) {
  for (const name of names) {
    const buttons = await screen.findAllByRole('button', { name, disabled: false });
    await act(async () => fireEvent.press(buttons.at(-1)));
  }
}

export async function tapText(text) {
  const elements = await screen.findAllByText(text);
  await act(async () => fireEvent.press(elements.at(-1)));
}

export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, value));
  }
}

export async function signIn(user) {
  await fillFields({ Email: user.email, Password: PASSWORD });
  await tapButtons('Sign in');
}

export async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}
