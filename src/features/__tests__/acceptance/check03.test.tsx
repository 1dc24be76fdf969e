import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { getLive, listLive } from '@/core/data/catalogue';
import { press, renderApp } from '@/testing/renderApp';

test('check 3: an item with a photo appears at once offline, and reaches a second device later', async () => {
  const { host, team } = await renderApp();
  await act(async () => host.setOnline(false));
  await press('Add item');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Brass lantern');
  await press('Choose photo');
  await screen.findByRole('button', { name: 'Photo 1' });
  await press('Save');

  const row = await screen.findByRole('button', { name: /^Brass lantern/ });
  const thumbnail = await waitFor(() => within(row).UNSAFE_getByType(Image));
  expect(host.disk.has(thumbnail.props.source.uri)).toBe(true);
  expect(screen.getByRole('button', { name: 'Waiting to sync' })).toBeOnTheScreen();
  expect(listLive(await team.read(), 'item')).toEqual([]);

  await act(async () => host.setOnline(true));
  await screen.findByRole('button', { name: 'Synced' });
  const second = await act(team.read);
  const [item] = listLive(second, 'item');
  expect(item.title).toBe('Brass lantern');
  expect(getLive(second, 'attachment', item.photoIds[0]).remoteUrl).toContain('/media/');
});
