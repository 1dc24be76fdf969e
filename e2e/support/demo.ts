import { join } from 'node:path';
import { seedDemo } from '../../scripts/demo/seed';
import { test as base } from './test';

/** A test whose server holds the demo. */
export const test = base.extend({
  serverSettings: async ({ folder }, provide) => {
    const DATA_DIR = join(folder, 'demo');
    await seedDemo(DATA_DIR);
    await provide({ DATA_DIR });
  },
});
