import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { LargeTextProvider } from '../largeText';
import { Row } from '../Row';

test.each([
  { width: 360, fontScale: 1, lines: 2 },
  { width: 360, fontScale: 1.5, lines: undefined },
  { width: 768, fontScale: 3, lines: 2 },
])('only crowded text lifts the limit on a title: %j', ({ lines, ...size }) => {
  Dimensions.set({ window: { ...size, height: 800, scale: 2 } });
  render(<Row title="Brass lantern" onPress={jest.fn()} />, { wrapper: LargeTextProvider });
  expect(screen.getByText('Brass lantern').props.numberOfLines).toBe(lines);
});
