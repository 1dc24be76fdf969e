import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, SERVER_URL } from '@/testing/renderApp';

test('check 1: a new organisation starts with an empty item list and three ways to add', async () => {
  await renderApp({ role: null });
  fireEvent.changeText(screen.getByLabelText('Server address'), SERVER_URL);
  for (const [field, typed, name] of [
    ['E-mail', 'owner@example.com', 'Send code'],
    ['Code', '123456', 'Sign in'],
    ['Organisation name', 'Marquee Hire', 'Create organisation'],
  ] as const) {
    fireEvent.changeText(await screen.findByLabelText(field), typed);
    fireEvent.press(screen.getByRole('button', { name }));
  }

  expect(await screen.findByText('No items yet')).toBeOnTheScreen();
  for (const option of ['Add item', 'Import receipt', 'Scan']) {
    expect(screen.getByText(option)).toBeOnTheScreen();
  }
  fireEvent.press(screen.getByText('Add item'));
  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
});
