import { fireEvent, screen, within } from '@testing-library/react-native';
import { dueYesterday } from '@/testing/lending';
import { renderApp } from '@/testing/renderApp';

test('check 6: a session due yesterday with lines outstanding shows as overdue', async () => {
  await renderApp({ seed: async (team) => void (await team.seed(dueYesterday)) });
  fireEvent.press(await screen.findByRole('tab', { name: /^Out, 1 overdue/ }));
  const row = await screen.findByRole('button', { name: /^Harbour gala/ });
  expect(within(row).getByText('Overdue')).toBeOnTheScreen();
});
