import { act, fireEvent, screen } from '@testing-library/react-native';
import { pdfOf, uploadManual } from '@/testing/manuals';
import { press, renderApp } from '@/testing/renderApp';

// No WebView runs here. This follows the PDF as far as the viewer's page, which browser tests draw.
const mockSent = [];
jest.mock('@/services/pdf/load', () => ({
  loadPdf: async (uri) => ({
    html: '<canvas>',
    base64: Buffer.from(
      jest.requireActual('@/testing/phone/hardware').hardware.host.disk.get(uri),
    ).toString('base64'),
  }),
}));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: (text) => mockSent.push(JSON.parse(text)) }));
      return <View testID="viewer" {...props} />;
    },
  };
});

const pdf = pdfOf(3);
const viewerSays = async (message) =>
  fireEvent(await screen.findByTestId('viewer'), 'message', {
    nativeEvent: { data: JSON.stringify(message) },
  });

async function openItemWithManual() {
  const { server, team, host } = await renderApp();
  const manual = await uploadManual(server, team, pdf);
  await team.create('item', { title: 'Truss', quantity: 4, manualIds: [manual.id] });
  await press(/^Truss/);
  return host;
}

test('check 12: a downloaded PDF manual opens while the device is offline', async () => {
  const host = await openItemWithManual();
  await press('Rigging.pdf, PDF · Not downloaded');
  await screen.findByTestId('viewer');
  await press('Back');

  await act(async () => host.setOnline(false));
  await press('Rigging.pdf, PDF · On this device');
  await viewerSays({ kind: 'ready' });
  await viewerSays({ kind: 'opened', pages: 3 });

  expect(screen.getByRole('button', { name: 'Page 1 of 3' })).toBeOnTheScreen();
  expect(mockSent).toEqual([
    { kind: 'part', base64: pdf.toString('base64') },
    { kind: 'open' },
    { kind: 'show', page: 1 },
  ]);
});

test('a manual with no local copy waits for the connection', async () => {
  const host = await openItemWithManual();
  await act(async () => host.setOnline(false));
  await press(/^Rigging.pdf/);
  expect(await screen.findByText('Download when online')).toBeOnTheScreen();

  await act(async () => host.setOnline(true));
  expect(await screen.findByTestId('viewer')).toBeOnTheScreen();
});
