import { fireEvent, screen, within } from '@testing-library/react-native';
import { renderApp } from '@/testing/renderApp';

async function openRestock() {
  await renderApp({
    path: '/check',
    async seed(team) {
      await team.create('item', { title: 'Candle', quantity: 3, parLevel: 5 });
      await team.create('item', { title: 'Vase', quantity: 5, parLevel: 5 });
    },
  });
  fireEvent.press(await screen.findByRole('tab', { name: 'Restock, 1' }));
  return screen.findByRole('button', { name: /^Candle/ });
}

test('check 8: Restock lists an item with par level 5 and quantity 3 as short by 2', async () => {
  expect(within(await openRestock()).getByText('Short by 2')).toBeOnTheScreen();
  expect(screen.queryByText('Vase')).toBeNull();
});

test('counting an item up to its par level takes it off Restock', async () => {
  fireEvent.press(await openRestock());
  fireEvent.changeText(screen.getByLabelText('Quantity'), '5');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('Nothing to restock')).toBeOnTheScreen();
});
