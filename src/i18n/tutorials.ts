import { plural } from './common';

export const tutorialsText = {
  title: 'Tutorials',
  noun: 'tutorial',
  needing: 'Tutorials that need it',
  summary: (steps: number, items: number): string =>
    plural(steps, 'step') + (items > 0 ? ` · ${plural(items, 'required item')}` : ''),
};
