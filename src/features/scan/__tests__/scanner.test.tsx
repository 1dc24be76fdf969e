import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync, printToFileAsync } from 'expo-print';
import { findByCode } from '@/core/catalogue/codes';
import { buzz } from '@/services/device/haptics';
import { press, renderApp } from '@/testing/renderApp';

jest.mock('@/services/device/haptics');
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/labels.pdf' })),
  printAsync: jest.fn(async () => undefined),
}));

const chair = { title: 'Chair', quantity: 10, qrCode: 'S-100' };

test('the camera starts once it is allowed, opens a label and is released', async () => {
  const { showCode } = await renderApp({
    path: '/scan',
    camera: 'undetermined',
    seed: (team) => team.create('item', chair),
  });
  expect(screen.queryByTestId('camera')).toBeNull();
  await press('Allow camera');
  await showCode('S-100');
  expect(await screen.findByRole('heading', { name: 'Chair' })).toBeVisible();
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

test('an app link opens its item as soon as sync brings it', async () => {
  const { team } = await renderApp({ path: '/scan?code=S-100' });
  expect(screen.getByText('Unknown code')).toBeOnTheScreen();
  await team.create('item', chair);
  expect(await screen.findByRole('heading', { name: 'Chair' })).toBeVisible();
  expect(screen.queryByText('Unknown code')).toBeNull();
});

test('a hardware scanner puts an item into a box, and an unknown code is felt as an error', async () => {
  await renderApp({
    path: '/put-away',
    async seed(team) {
      await team.create('item', chair);
      await team.create('container', { name: 'Crate', qrCode: 'BOX' });
    },
  });
  const scan = (text: string) =>
    fireEvent(screen.UNSAFE_getByProps({ showSoftInputOnFocus: false }), 'submitEditing', {
      nativeEvent: { text },
    });
  scan('BOX');
  await screen.findByText('Now filling Crate');
  scan('S-100\r');
  expect(await screen.findByText('Chair is now in Crate')).toBeVisible();
  expect(buzz).toHaveBeenLastCalledWith('success');
  scan('S-101');
  expect(await screen.findByText('Assign to an item')).toBeOnTheScreen();
  expect(buzz).toHaveBeenLastCalledWith('error');
});

test('a label goes to the printer as a PDF of the chosen paper', async () => {
  const { team } = await renderApp({
    seed: async (team) => `/label/item/${(await team.create('item', chair)).id}`,
  });
  await press(/^New code/);
  await press('Replace');
  const code = (await screen.findByText(/^T-\w{5}-\w{5}$/)).props.children;
  fireEvent.press(screen.getByRole('radio', { name: 'A4' }));
  await press('Print');

  await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///cache/labels.pdf' }));
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842, html: expect.stringContaining(code) }),
  );
  await waitFor(async () => expect(findByCode(await team.read(), code)).toBeDefined());
});
