import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@/testing/renderApp';

async function openMore(role) {
  await renderApp({ role });
  fireEvent.press(screen.getByRole('tab', { name: 'More' }));
  await screen.findByRole('button', { name: 'Sign out' });
}

test('check 11: a member who opens More finds no Team entry', async () => {
  await openMore('member');
  expect(screen.queryByRole('button', { name: /^Team/ })).toBeNull();
});

test('an admin who opens More finds the Team entry', async () => {
  await openMore('admin');
  expect(screen.getByRole('button', { name: /^Team/ })).toBeOnTheScreen();
});

test('a member who follows a link to Team sees no one', async () => {
  await renderApp({ role: 'member', path: '/team' });
  expect(screen.getByText('This screen is for admins')).toBeOnTheScreen();
  expect(screen.queryByText('admin@example.com')).toBeNull();
});
