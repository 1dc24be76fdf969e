import { fireEvent, screen } from '@testing-library/react-native';
import { limits } from '@/core/limits';
import { renderApp } from '@/testing/renderApp';

let answerLate;
afterEach(() => {
  answerLate?.(null);
  jest.restoreAllMocks();
});

test.each([
  ['is unreachable', (server) => server.fail('/ai', 'unreachable')],
  ['refuses', (server) => server.refuse('/ai', 'no_suggestions')],
  [
    'takes too long',
    (server) => {
      jest.replaceProperty(limits, 'aiTimeoutMs', 50);
      const late = new Promise((resolve) => (answerLate = resolve));
      jest.spyOn(server.services.assistant, 'suggest').mockReturnValue(late);
    },
  ],
])(
  'check 10: when the AI service %s, Suggest falls back and changes no field',
  async (_, upset) => {
    upset((await renderApp({ path: '/item/new' })).server);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Brass lantern');
    fireEvent.press(screen.getByRole('button', { name: 'Choose photo' }));
    await screen.findByRole('button', { name: 'Photo 1' });
    const category = () => screen.getByRole('button', { name: /^Category/ });
    const { accessibilityLabel } = category().props;

    fireEvent.press(screen.getByRole('button', { name: 'Suggest from photo' }));

    expect(await screen.findByText('No suggestions — fill in manually')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Brass lantern');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
    expect(category()).toHaveAccessibleName(accessibilityLabel);
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  },
);
