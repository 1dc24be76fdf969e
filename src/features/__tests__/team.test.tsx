import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@/testing/renderApp';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('an invite holds when its e-mail cannot be sent, and the admin is told', async () => {
  const { server } = await renderApp({ path: '/team' });
  jest.spyOn(server.services.mailer, 'sendInvite').mockRejectedValue(new Error('No mail server'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  await press('Invite someone');
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'crew@example.com');
  await press('Send invite');
  expect(await screen.findByText(/but the e-mail could not be sent/)).toBeOnTheScreen();
  expect(await screen.findByText('Invited')).toBeOnTheScreen();
});
