import { screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { returnText } from '@/i18n/lendingScan';
import { addSession, addWeddingStock } from '@/testing/lending';
import { press, renderApp } from '@/testing/renderApp';

test('a picker over a sheet closes with it, and on iOS is no second modal', async () => {
  const { showCode } = await renderApp({
    path: '/scan',
    seed: (team) => team.create('item', { title: 'Chair', quantity: 10 }),
  });
  await showCode('S-101');
  await press('Assign to an item');
  await screen.findByRole('button', { name: /^Chair/ });
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);

  await press(/^Chair/);
  await screen.findByRole('button', { name: 'Open' });
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});

test('a camera over a sheet offers no library on iOS, where the picker would open beneath it', async () => {
  await renderApp({
    async seed(team) {
      const { id } = await team.seed((tx) =>
        addSession(tx, { lent: [[addWeddingStock(tx).chair, 2]] }),
      );
      return `/session/${id}/scan?mode=return`;
    },
  });
  for (const name of [/^Chair/, returnText.addEvidence, 'Take photo']) await press(name);
  await screen.findByRole('button', { name: 'Take the picture' });
  expect(screen.queryAllByRole('button', { name: 'Choose from library' })).toHaveLength(
    Platform.OS === 'ios' ? 0 : 1,
  );
});
