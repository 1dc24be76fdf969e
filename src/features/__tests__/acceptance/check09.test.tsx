import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp } from '@/testing/renderApp';

test('check 9: with the camera denied, the scanner explains, links to settings and takes a typed code', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp({
    camera: 'denied',
    seed: (team) => team.create('item', { title: 'Chair', quantity: 10, qrCode: 'S-100' }),
  });
  fireEvent.press(screen.getByRole('button', { name: 'Scan' }));

  expect(await screen.findByText('Camera access is off')).toBeVisible();
  expect(screen.getByText(/needs the camera to read QR codes/)).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();

  fireEvent.changeText(screen.getByLabelText('Type a code'), 's-100');
  fireEvent.press(screen.getByRole('button', { name: 'Enter' }));
  expect(await screen.findByRole('heading', { name: 'Chair' })).toBeVisible();
});
