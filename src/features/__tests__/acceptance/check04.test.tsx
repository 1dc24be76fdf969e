import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@/testing/renderApp';

const button = (name) => screen.getByRole('button', { name });

test('check 4: typing "Chair 40" opens the quantity picker, and Save waits for a choice', async () => {
  await renderApp({ path: '/item/new' });
  fireEvent.changeText(screen.getByLabelText('Title'), 'Chair ');
  expect(screen.queryByLabelText('Choose a quantity')).toBeNull();
  expect(button('Save')).toBeEnabled();

  for (const title of ['Chair 4', 'Chair 40']) {
    fireEvent.changeText(screen.getByLabelText('Title'), title);
    expect(screen.getByLabelText('Choose a quantity')).toBeOnTheScreen();
    expect(button('Save')).toBeDisabled();
  }
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('40');

  fireEvent.press(button('Use 40'));
  fireEvent.press(button('Save'));
  expect(await screen.findByLabelText(/^Chair 40, quantity 40/)).toBeOnTheScreen();
});

test('editing the notes of "Chair 40" asks nothing about its quantity', async () => {
  await renderApp({
    async seed(team) {
      const { id } = await team.create('item', { title: 'Chair 40', quantity: 3 });
      return `/item/${id}/edit`;
    },
  });
  fireEvent.changeText(await screen.findByLabelText('Notes'), 'Stack 8 high');
  fireEvent.press(button('Save'));
  expect(await screen.findByText('Stack 8 high')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity 3')).toBeOnTheScreen();
});
