import { screen } from '@testing-library/react-native';
import { ensurePlace } from '@/core/storage/paths';
import { press, renderApp } from '@/testing/renderApp';

async function openUnitMenu(path: string[], role?) {
  await renderApp({
    role,
    path: '/storage',
    seed: (team) => team.seed((tx) => ensurePlace(tx, { path })),
  });
  await press('More actions, Warehouse');
}

test('check 2: deleting a unit that contains a bay is refused with a message', async () => {
  await openUnitMenu(['Warehouse', 'Bay 1']);
  await press('Delete');
  expect(await screen.findByText('Warehouse cannot be deleted')).toBeOnTheScreen();
  expect(screen.getByText(/It still holds 1 bay\./)).toBeOnTheScreen();
  await press('OK');
  expect(screen.getByRole('button', { name: 'Warehouse, unit, 1 bay' })).toBeOnTheScreen();
});

test('an empty unit is deleted at once, and Undo brings it back', async () => {
  await openUnitMenu(['Warehouse']);
  await press('Delete');
  expect(await screen.findByText('Where do you keep your stock?')).toBeOnTheScreen();
  await press('Undo');
  expect(await screen.findByRole('button', { name: 'Warehouse, unit, Empty' })).toBeOnTheScreen();
});

test('a member may rename a unit but is not offered to delete it', async () => {
  await openUnitMenu(['Warehouse'], 'member');
  expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});
