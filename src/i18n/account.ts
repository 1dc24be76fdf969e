import { common, plural } from './common';

export const accountText = {
  opening: 'Opening your catalogue…',
  signOut: 'Sign out',
  cannotOpen: {
    unreadable: {
      title: 'Your catalogue could not be read',
      message:
        'Nothing has been changed or erased. Free some space on this device, then try again.',
    },
    newerFormat: {
      title: 'This app needs an update',
      message: 'A newer version saved the catalogue on this device. Update the app to open it.',
    },
  },
};

export const signInText = {
  title: common.appName,
  message: 'Catalogue, lend and return your stock, with or without a signal.',
  expired:
    'Your sign-in has ended. Sign in again, and any unsent work on this device will be sent.',
  server: 'Server address',
  serverHint: 'Your admin has it. It is also the address of the web app.',
  badServer: {
    notAnAddress: 'Enter an address such as stock.example.com',
    insecure: 'Use https:// for a server outside your own network',
  },
  email: 'E-mail',
  emailHint: 'New or returning, you get a one-time code. There is no password.',
  badEmail: 'Enter an address such as name@example.com',
  sendCode: 'Send code',
  codeTitle: 'Check your e-mail',
  codeMessage: (email: string): string => `Enter the six-digit code for ${email}.`,
  code: 'Code',
  codeHint: 'A server with no mail set up prints the code in its console.',
  badCode: 'Enter the six digits',
  signIn: 'Sign in',
  sendAgain: 'Send a new code',
  sentAgain: 'A new code is on its way',
  changeAddress: 'Use another address',
};

export const joinText = {
  screen: 'Organisations',
  lost: 'The server no longer lists you here. If it was restored from an older backup, this device can put the catalogue back.',
  bringBack: 'Bring it back',
  first: {
    title: 'Name your organisation',
    message: (email: string): string =>
      `You will be its admin. Joining a team instead? Ask them to invite ${email}, and the invite will appear here.`,
  },
  choose: {
    title: 'Choose your organisation',
    message: (email: string): string => `You are signed in as ${email}.`,
  },
  invitedAs: { admin: 'You are invited as an admin.', member: 'You are invited as a member.' },
  accept: 'Accept invite',
  yours: 'Your organisations',
  current: 'Current',
  another: 'New organisation',
  create: 'Create organisation',
  switchNote:
    'Switching needs a connection. Unsent work stays on this device, and is sent when you open its organisation again.',
};

export const lockedText = {
  title: 'You were removed from this organisation',
  message:
    'Its catalogue is locked on this device. If an admin invites you again, the invite will appear here.',
  unsent: (count: number): string =>
    `This device keeps ${plural(count, 'unsent change')}, to send once you are a member again.`,
  share: 'Share as a file',
  cannotShare: 'The file could not be shared. Try again.',
  fileName: 'unsent-changes.json',
};

export function signOutQuestion(hasUnsent: boolean): {
  title: string;
  message: string;
  confirmLabel: string;
  danger: boolean;
} {
  return {
    title: hasUnsent ? 'Sign out with unsent work?' : 'Sign out?',
    message: hasUnsent
      ? 'Some of your work has not reached the server. It stays on this device, and your team will not see it until you sign in here again.'
      : 'You will need a connection and a new code to sign in again.',
    confirmLabel: accountText.signOut,
    danger: hasUnsent,
  };
}
