import { plural } from './common';

export const tabText = {
  names: { storage: 'Storage', items: 'Items', out: 'Out', check: 'Check', more: 'More' },
  overdue: (count: number): string => `${count} overdue`,
  warnings: (count: number): string => plural(count, 'warning'),
};

export const shellText = {
  light: { green: 'Synced', amber: 'Waiting to sync', red: 'Sync needs attention' },
  firstSync: 'Downloading your catalogue…',
  firstSyncPaused: 'Your catalogue is not all here yet. The rest comes with a connection.',
  saveFailed: {
    title: 'Not saved on this device',
    message: 'Your latest changes could not be stored. Free some space, and keep the app open.',
  },
  tab: {
    waiting: {
      title: 'Open in another tab',
      message:
        'The app works in one tab at a time, so that nothing is overwritten. Use that tab, or close it and this one takes over.',
    },
    insecure: {
      title: 'This address is not secure',
      message:
        'Browsers allow the camera and offline storage only over HTTPS, or at localhost on the server itself. Open the https:// address, or ask whoever runs the server to set one up.',
    },
  },
  crash: {
    title: 'Something went wrong',
    message: 'All that you saved is still on this device.',
  },
  adminOnly: {
    screen: 'Admins only',
    title: 'This screen is for admins',
    message: 'Ask an admin of your organisation to make the change.',
  },
  notFound: {
    screen: 'Not found',
    title: (what: string): string => `This ${what} is not here`,
    page: 'page',
    message: 'It may have been deleted, or it has not reached this device yet.',
    home: 'Go to Items',
  },
};
