type Question = Record<'title' | 'message' | 'confirmLabel', string>;

export const roleNames = { admin: 'Admin', member: 'Member' };

export const teamText = {
  title: 'Team',
  note: 'Changes to the team need a connection. There is always at least one admin.',
  you: 'You',
  invited: 'Invited',
  invite: 'Invite someone',
  emailHint: 'They sign in with this address, and accept the invite.',
  role: 'Role',
  rights: {
    member: 'Catalogues, packs, lends and returns.',
    admin: 'Also manages the team and the settings, and deletes storage.',
  },
  sendInvite: 'Send invite',
  inviteSent: (email: string): string => `${email} is invited`,
  inviteNotMailed: (email: string): string =>
    `${email} is invited, but the e-mail could not be sent. Ask them to sign in.`,
  make: { admin: 'Make admin', member: 'Make member' },
  roleChanged: (email: string, role: keyof typeof roleNames): string =>
    `${email} is now ${role === 'admin' ? 'an admin' : 'a member'}`,
  stepDown: {
    title: 'Stop being an admin?',
    message: 'Only another admin can give you the role back.',
    confirmLabel: 'Make me a member',
    danger: true,
  },
  removal: {
    invite: (email: string): Question => ({
      title: 'Withdraw this invite?',
      message: `${email} will not be able to join.`,
      confirmLabel: 'Withdraw invite',
    }),
    member: (email: string): Question => ({
      title: 'Remove from the team?',
      message: `${email} loses access at once, and work they have not synced stays on their device. Their past entries are kept.`,
      confirmLabel: 'Remove',
    }),
    self: (): Question => ({
      title: 'Leave this organisation?',
      message: 'You will need a new invite to come back.',
      confirmLabel: 'Leave',
    }),
  },
  removed: (email: string): string => `${email} was removed`,
};
