import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { callerOf, founder } from '@/testing/apiCaller';
import { afterTest, runningServer } from './harness';

async function serverWithMail(password = 'p@ss word') {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: (login, _, done) =>
      login.password === 'p@ss word' ? done(null, { user: login.username }) : done(new Error('No')),
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('nobody') ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      const message = (await text(stream)).replaceAll('=\r\n', '');
      inbox.push({ from: envelope.mailFrom.address, to, message });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  afterTest(() => new Promise((closed) => smtp.close(closed)));
  const { port } = smtp.server.address();
  const server = await runningServer({
    SMTP_URL: `smtp://stock:${encodeURIComponent(password)}@127.0.0.1:${port}`,
    MAIL_FROM: 'Stock <stock@example.com>',
    PUBLIC_URL: 'https://stock.example.com',
  });
  const codeFor = async () => /Your code .* is (\d{6})/.exec(inbox.at(-1).message)[1];
  return { ...server, inbox, codeFor };
}

describe('mail through SMTP', () => {
  it('carries a code that signs in, and keeps it off the console', async () => {
    const server = await serverWithMail();
    await founder(server, 'ada@example.com');
    expect(server.inbox).toMatchObject([{ from: 'stock@example.com', to: ['ada@example.com'] }]);
    expect(server.output()).not.toContain(await server.codeFor());
  });

  it("carries an invite, in which an organisation's name cannot add a header", async () => {
    const server = await serverWithMail();
    const ada = await founder(server, 'ada@example.com', 'Stages\r\nBcc: eve@example.com');
    await ada.call('POST /members/invite', { email: 'bo@example.com', role: 'admin' });
    const { to, message } = server.inbox.at(-1);
    expect(to).toEqual(['bo@example.com']);
    expect(message).toMatch(/ada@example.com has invited you.*admin.*https:..stock.example.com/s);
    expect(message.split('\r\n\r\n')[0]).not.toMatch(/^Bcc:/m);
  });

  it('does not tell whether a mailbox exists, to the caller or the log', async () => {
    const server = await serverWithMail();
    const reply = await callerOf(server).call('POST /auth/code', { email: 'nobody@example.com' });
    expect(reply).toEqual({ ok: true });
    await server.stop('SIGTERM');
    expect(server.output()).toContain('"during":"mail"');
    expect(server.output()).not.toContain('nobody@');
  });

  it('tells the caller and the log when the mail server refuses the password', async () => {
    const server = await serverWithMail('wrong');
    const reply = await callerOf(server).send('POST /auth/code', { email: 'ada@example.com' });
    expect(reply).toMatchObject({ status: 503, code: 'mail_failed' });
    await server.stop('SIGTERM');
    expect(server.output()).toContain('"code":"EAUTH"');
  });
});
