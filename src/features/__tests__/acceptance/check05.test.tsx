import { fireEvent, screen } from '@testing-library/react-native';
import { eightOfTenOut } from '@/testing/lending';
import { renderApp } from '@/testing/renderApp';

test('check 5: with 8 of 10 out, lending 3 shows "Only 2 available"', async () => {
  await renderApp({ seed: async (team) => `/session/${(await team.seed(eightOfTenOut)).id}` });
  fireEvent.press(await screen.findByRole('button', { name: 'Add item' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Lantern, quantity/ }));
  fireEvent.changeText(await screen.findByLabelText('Quantity'), '3');
  fireEvent.press(screen.getByRole('button', { name: 'Lend' }));
  expect(await screen.findByText('Only 2 available')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Quantity'), '2');
  fireEvent.press(screen.getByRole('button', { name: 'Lend' }));
  expect(await screen.findByRole('button', { name: /^Lantern · 2 out/ })).toBeOnTheScreen();
});
