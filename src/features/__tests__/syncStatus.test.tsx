import { act, fireEvent, screen } from '@testing-library/react-native';
import { limits } from '@/core/limits';
import { renderApp } from '@/testing/renderApp';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (name) =>
  void fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));

afterEach(() => jest.restoreAllMocks());

test('a catalogue that has yet to arrive is not shown as simply empty', async () => {
  const { host, server, team } = await renderApp({ role: null });
  server.fail('/sync', 'unreachable');
  await type('Server address', 'stock.example.com');
  await type('E-mail', team.admin.account.user.email);
  await press('Send code');
  await type('Code', '123456');
  await press('Sign in');
  await screen.findByText(/^Your catalogue is not all here yet/);

  server.recover();
  await act(async () => host.setOnline(true));
  await screen.findByRole('button', { name: 'Synced' });
  expect(screen.queryByText(/not all here|Downloading/)).toBeNull();
});

test('a failed upload gives its reason, and giving up on it clears the red light', async () => {
  jest.replaceProperty(limits, 'uploadAttempts', 1);
  const { server } = await renderApp();
  server.refuse('/media', 'too_large');
  await press('Add item');
  await type('Title', 'Brass lantern');
  await press('Choose photo');
  await screen.findByRole('button', { name: 'Photo 1' });
  await press('Save');

  await press('Sync needs attention');
  await screen.findByText('It is too large for the server.');
  await press('Stop trying');
  await screen.findByText('Stop trying to upload?');
  await press('Stop trying');
  expect(await screen.findByRole('button', { name: 'Synced' })).toBeOnTheScreen();
});

test('an edit that is waiting says what it changed', async () => {
  const { host } = await renderApp();
  await press('Add item');
  await type('Title', 'Brass lantern');
  await press('Save');
  await press(/^Brass lantern/);
  await screen.findAllByRole('button', { name: 'Synced' });

  await act(async () => host.setOnline(false));
  await press('Edit');
  await type('Notes', 'Polish before use');
  await press('Choose photo');
  await screen.findByRole('button', { name: 'Photo 1' });
  await press('Save');
  await press('Waiting to sync');
  expect(await screen.findByText('Item changed: notes, photos')).toBeOnTheScreen();
});
