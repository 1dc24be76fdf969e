import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launchDevice, type Device, type DeviceOptions } from './device';
import { startServer, type Server } from './server';
import { createTeam, type Team } from '@/testing/team';

export { expect };

interface Fixtures {
  folder: string;
  /** Further settings for the server, through `test.use`. */
  serverSettings: Record<string, string>;
  server: Server;
  team: Team;
  openDevice(options?: DeviceOptions): Promise<Device>;
}

/** Each test has its own server and data. It fails if one of its devices met a fault. */
export const test = base.extend<Fixtures>({
  serverSettings: [{}, { option: true }],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  folder: async ({}, provide) => {
    const folder = await mkdtemp(join(tmpdir(), 'catalogue-e2e-'));
    await provide(folder);
    await rm(folder, { recursive: true, maxRetries: 3 });
  },
  server: async ({ folder, serverSettings }, provide) => {
    const server = await startServer(join(folder, 'data'), serverSettings);
    await provide(server);
    await server.stop();
  },
  team: async ({ server }, provide) => {
    const organisation = { name: 'Willow Events', currency: 'USD', timeZone: 'America/New_York' };
    await provide(await createTeam(server, organisation));
  },
  openDevice: async ({ folder, server }, provide) => {
    const devices: Device[] = [];
    await provide(async (options = {}) => {
      const device = await launchDevice(
        await mkdtemp(join(folder, 'device-')),
        server.url,
        options,
      );
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(devices.flatMap(({ faults }) => faults)).toEqual([]);
  },
});

/** Fails on any serious or critical axe finding. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect(findings).toEqual([]);
}
