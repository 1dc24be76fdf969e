import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView, TextInput, View } from 'react-native';
import { AboveKeyboard } from '../keyboard';
import { Scroll } from '../List';

afterEach(() => jest.restoreAllMocks());

test('on Android, a sheet that opens under a standing keyboard leaves room until it goes', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<AboveKeyboard key="search" />, { wrapper: View });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  expect(screen.queryByTestId('keyboard-room')).toBeNull();
  screen.rerender(<AboveKeyboard key="sheet" />);
  expect(screen.getByTestId('keyboard-room')).toHaveStyle({ height: 300 });
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.queryByTestId('keyboard-room')).toBeNull();
});

test.each([
  ['that the keyboard would cover is scrolled up', { top: 600, height: 96 }, [[{ y: 412 }]]],
  ['taller than the room keeps its top in view', { top: 600, height: 500 }, [[{ y: 600 }]]],
  ['in view stays where it is', { top: 250, height: 48 }, []],
])('on iOS, a focused field %s', (_, { top, height }, scrolls) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, measured) => measured(0, top, 358, height),
  });
  render(<Scroll />);
  const view = screen.UNSAFE_getByType(ScrollView);
  view.instance.scrollTo.mockClear();
  fireEvent.scroll(view, { nativeEvent: { contentOffset: { y: 200 } } });
  fireEvent(view, 'layout', { nativeEvent: { layout: { height: 300 } } });
  expect(view.instance.scrollTo.mock.calls).toEqual(scrolls);
});
