import { screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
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
