export const shellText = {
  light: { green: 'Synced', amber: 'Waiting to sync', red: 'Sync needs attention' },
  firstSync: 'Downloading your catalogue…',
  saveFailed: {
    title: 'Not saved on this device',
    message: 'Your latest changes could not be stored. Free some space, and keep the app open.',
  },
  notFound: {
    screen: 'Not found',
    title: (what: string): string => `This ${what} is not here`,
    page: 'page',
    message: 'It may have been deleted, or it has not reached this device yet.',
    home: 'Go to Items',
  },
};
