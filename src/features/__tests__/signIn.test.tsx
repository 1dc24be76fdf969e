import { act, fireEvent, screen } from '@testing-library/react-native';
import { restoreDatabase } from '@server/backup/database';
import { openSqlite } from '@server/db/sqlite';
import { press, renderApp } from '@/testing/renderApp';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a phone asks for its server, and names what is wrong beside each field', async () => {
  await renderApp({ role: null });
  await type('Server address', 'http://stock.example.com');
  await type('E-mail', 'crew');
  await press('Send code');
  expect(screen.getByText(/^Use https:/)).toBeOnTheScreen();
  expect(screen.getByText('Enter an address such as name@example.com')).toBeOnTheScreen();
});

test('an invitee who first has no signal keeps what they typed, and then joins', async () => {
  const { host, team } = await renderApp({ role: null });
  await team.invite('crew@example.com');
  host.setOnline(false);
  await type('Server address', 'Stock.Example.com/');
  await type('E-mail', ' Crew@Example.com ');
  await press('Send code');
  await screen.findByText(/^The server cannot be reached/);

  host.setOnline(true);
  await press('Send code');
  await type('Code', '123 456');
  await press('Sign in');
  await press('Accept invite, Willow Events');
  expect(await screen.findByRole('button', { name: 'Synced' })).toBeOnTheScreen();
});

test('a founder is offered the organisation that a restore lost', async () => {
  const { server, team } = await renderApp();
  await act(async () => {
    const older = await openSqlite(':memory:');
    await restoreDatabase(server.services, older);
    await older.destroy();
    server.restart();
  });
  await type('E-mail', team.admin.account.user.email);
  await press('Send code');
  await type('Code', '123456');
  await press('Sign in');
  await press('Bring it back, Willow Events');
  expect(await screen.findByRole('button', { name: 'Synced' })).toBeOnTheScreen();
});
