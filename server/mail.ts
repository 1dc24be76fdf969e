import { createTransport } from 'nodemailer';
import type { Role } from '@/core/records/registry';
import { CODE_MINUTES } from './auth/codes';
import { failure, type Log } from './log';

const PRODUCT = 'Offline Inventory Catalogue';
const TIMEOUT_MS = 15_000;

export interface Invitation {
  email: string;
  orgName: string;
  role: Role;
  invitedBy: string;
}

export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
  sendInvite(invitation: Invitation): Promise<void>;
}

/** Whether a mailbox exists is not a caller's to learn, so a refused recipient counts as sent. */
export function wasSent(sending: Promise<void>, log: Log): Promise<boolean> {
  return sending.then(
    () => true,
    (error) => {
      log(failure('mail', error));
      return error?.command === 'RCPT TO';
    },
  );
}

export const consoleMailer: Mailer = {
  sendCode: async (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
  sendInvite: async ({ email }) => console.log(`Invite for ${email}: sign in to accept it`),
};

export function smtpMailer(settings: { url: string; from: string; appUrl?: string }): Mailer {
  const transport = createTransport({
    url: settings.url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  async function send(address: string, subject: string, paragraphs: string[]): Promise<void> {
    const text = paragraphs.join('\n\n');
    await transport.sendMail({ from: settings.from, to: { name: '', address }, subject, text });
  }

  return {
    sendCode: (email, code) =>
      send(email, `${code} is your sign-in code`, [
        `Your code for ${PRODUCT} is ${code}`,
        `It works once, within ${CODE_MINUTES} minutes. If you did not ask for it, ignore this e-mail.`,
      ]),
    sendInvite: ({ email, orgName, role, invitedBy }) =>
      send(email, `Join ${orgName} on ${PRODUCT}`, [
        `${invitedBy} has invited you to ${orgName} as ${role === 'admin' ? 'an admin' : 'a member'}.`,
        `To accept, open ${settings.appUrl ?? 'the app'} and sign in as ${email}.`,
      ]),
  };
}
