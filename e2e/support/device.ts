import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import { join } from 'node:path';
import type { SignIn } from '@/store/account/vault';
import { createCamera, type FakeCamera } from './camera';
import { chromiumPath } from './chromium';
import { LOOPBACK } from './server';
import { storeSignIn } from './signIn';

export interface DeviceOptions extends BrowserContextOptions {
  /** Who is signed in at the start. */
  user?: SignIn;
  /** The first screen. */
  path?: string;
  /** With `ask` the browser's question has not been answered yet. */
  camera?: 'granted' | 'ask' | 'denied';
}

/** A browser with a profile of its own, the size of a phone. */
export interface Device {
  /** A new page after each restart. */
  page: Page;
  /** Page errors, and requests to any host but the server. */
  faults: string[];
  setOffline(offline: boolean): Promise<void>;
  /** Quits the browser and starts it again, offline if it was. */
  restart(path?: string): Promise<void>;
  showCode: FakeCamera['show'];
  close(): Promise<void>;
}

export async function launchDevice(
  folder: string,
  serverUrl: string,
  { user, path = '/', camera: permission = 'granted', ...options }: DeviceOptions,
): Promise<Device> {
  const camera = await createCamera(join(folder, 'camera.y4m'));
  const faults: string[] = [];
  let offline = false;

  async function launch(): Promise<Page> {
    const context = await chromium.launchPersistentContext(join(folder, 'profile'), {
      executablePath: chromiumPath(),
      args: [
        ...camera.flags,
        '--deny-permission-prompts',
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}`,
        '--no-proxy-server',
      ],
      baseURL: serverUrl,
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      timezoneId: 'America/New_York',
      permissions: { granted: ['camera'], denied: [], ask: undefined }[permission],
      offline,
      ...options,
    });
    context.on('weberror', (fault) => faults.push(fault.error().stack ?? String(fault.error())));
    context.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) faults.push(message.text());
    });
    context.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && new URL(url).origin !== serverUrl) faults.push(`Sent ${url}`);
    });
    return context.pages()[0] ?? context.newPage();
  }

  const device: Device = {
    page: await launch(),
    faults,
    showCode: camera.show,
    async setOffline(next) {
      if (next) await installed(device.page);
      offline = next;
      await device.page.context().setOffline(next);
    },
    async restart(nextPath = '/') {
      await installed(device.page);
      await device.close();
      device.page = await launch();
      await device.page.goto(nextPath);
    },
    close: () => device.page.context().close(),
  };
  if (user) await storeSignIn(device.page, user);
  await device.page.goto(path);
  return device;
}

/** On a first visit the app's files are stored in the background. */
async function installed(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}
