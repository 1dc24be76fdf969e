import { fireEvent, screen } from '@testing-library/react-native';
import { twoAtFifteenADay } from '@/testing/lending';
import { renderApp } from '@/testing/renderApp';

test('check 7: 2 items at 15.00 a day for 3 days, extended for 5.00, total 95.00', async () => {
  await renderApp({ seed: async (team) => `/session/${(await team.seed(twoAtFifteenADay)).id}` });
  await screen.findByLabelText('Rental total 90.00 USD');
  fireEvent.press(screen.getByRole('button', { name: 'Extend' }));
  const fee = await screen.findByLabelText('Extension fee');
  expect(fee).toHaveDisplayValue('30.00');
  fireEvent.changeText(fee, '5.00');
  fireEvent.press(screen.getByRole('button', { name: 'Extend session' }));
  expect(await screen.findByLabelText('Rental total 95.00 USD')).toHaveTextContent(/95\.00/);
});
