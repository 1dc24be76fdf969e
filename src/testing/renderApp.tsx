import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill';
import { resolve } from 'node:path';
import type { Role } from '@/core/records/registry';
import { openVault, type SignIn } from '@/store/account/vault';
import { adapterFor, fakeHost, type FakeHost } from './fakeHost';
import { hardware } from './phone/hardware';
import { createStandIn, type StandIn } from './standIn';
import { createTeam, type Team } from './team';

export const SERVER_URL = 'https://stock.example.com';

const routes = requireContext(resolve(__dirname, '../../app'));
// Loaded here, the first compile of the app does not count against a test's time.
routes.keys().forEach(routes);

interface Options {
  /** Who is signed in. Null is a fresh install. */
  role?: Role | null;
  path?: string;
  camera?: typeof hardware.camera;
  /** Fills the organisation before the app starts. It may give the path to open. */
  seed?(team: Team): Promise<unknown>;
}

interface RenderedApp {
  server: StandIn;
  team: Team;
  host: FakeHost;
  /** Holds a code in front of the open camera. */
  showCode(data: string): Promise<void>;
}

const servers: StandIn[] = [];

afterEach(async () => {
  await act(async () => cleanup());
  for (const server of servers.splice(0)) await server.close();
});

/** Starts the whole app on a phone in memory, against the stand-in, and waits for its first sync. */
export async function renderApp({
  role = 'admin',
  path = '/',
  camera = 'granted',
  seed,
}: Options = {}): Promise<RenderedApp> {
  const server = await createStandIn();
  servers.push(server);
  const team = await createTeam(
    { url: SERVER_URL, adapter: adapterFor(server.request), codeFor: async () => '000000' },
    { name: 'Willow Events', currency: 'USD', timeZone: 'America/New_York' },
  );
  const seeded = await seed?.(team);
  const host = fakeHost(server.request);
  Object.assign(hardware, { host, camera });
  if (role) {
    const user: SignIn = role === 'admin' ? team.admin : await team.addMember('crew@example.com');
    await openVault(host).write(user);
  }

  render(<ExpoRoot context={routes} location={typeof seeded === 'string' ? seeded : path} />);
  await screen.findByRole('button', { name: role ? 'Synced' : 'Send code' });
  return {
    server,
    team,
    host,
    showCode: async (data) =>
      fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data, type: 'qr' }),
  };
}

export async function press(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}
