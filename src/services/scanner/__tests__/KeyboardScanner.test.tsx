import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { KeyboardScanner } from '../KeyboardScanner';

test('codes that a scanner sends in one burst are heard one by one', () => {
  const heard = [];
  render(<KeyboardScanner onCode={(code) => heard.push(code)} />);
  for (const text of ['S-1', 'S-1S-1', 'S-1S-1S-10']) {
    fireEvent(screen.UNSAFE_getByType(TextInput), 'submitEditing', { nativeEvent: { text } });
  }
  expect(heard).toEqual(['S-1', 'S-1', 'S-10']);
});
