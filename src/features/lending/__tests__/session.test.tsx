import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { recordCount } from '@/core/checks/restock';
import { extend } from '@/core/lending/extend';
import { closeSession } from '@/core/lending/lifecycle';
import { daysOn } from '@/core/lending/periods';
import { acceptProposals, proposalsFor } from '@/core/lending/proposals';
import { takeBack } from '@/core/lending/takeBack';
import { addSession, addWeddingStock, twoAtFifteenADay } from '@/testing/lending';
import { renderApp } from '@/testing/renderApp';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const findButton = (name) => screen.findByRole('button', { name });

async function press(...names) {
  for (const name of names) fireEvent.press(await findButton(name));
}

function openSession(seed, rest = '') {
  return renderApp({
    camera: 'granted',
    seed: async (team) => `/session/${(await team.seed(seed)).id}${rest}`,
  });
}

test('a label that stays before the camera is one scan, whose quantity can then be typed', async () => {
  const { showCode } = await openSession(
    (tx) => addSession(tx, { planned: [[addWeddingStock(tx).chair, 190]] }),
    '/scan',
  );
  for (let frame = 0; frame < 3; frame++) await showCode('CHAIR');
  await press(/^1 × Chair/);
  fireEvent.changeText(await screen.findByLabelText('Quantity'), '180');
  await press('Lend');
  expect(await screen.findByText('Lent just now: 180')).toBeOnTheScreen();
  expect(screen.getByText('10 to lend')).toBeOnTheScreen();
});

test('an unknown sticker does not stop the scanner, and can be assigned and lent', async () => {
  await openSession(
    (tx) => addSession(tx, { planned: [[addWeddingStock(tx).chair, 190]] }),
    '/scan',
  );
  const field = await screen.findByLabelText('Type a code');
  for (const text of ['S-1', 'CHAIR', 'S-2'])
    fireEvent(field, 'submitEditing', { nativeEvent: { text } });
  await press('Assign', 'Assign to an item', /^Pole, quantity/);
  expect(await screen.findByText('Lent just now: 2')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing has the code S-2')).toBeNull();
});

test('closing asks about proposed charges, and a reopened session is corrected from its history', async () => {
  await renderApp({
    async seed(team) {
      const { chair } = await team.seed(addWeddingStock);
      const { id } = await team.seed((tx) =>
        addSession(tx, { isRental: true, lent: [[chair, 2]] }),
      );
      await team.run(takeBack, { sessionId: id, itemId: chair.id, units: { missing: 2 } });
      return `/session/${id}`;
    },
  });
  await press('Close session', 'Close anyway', 'Reopen session');
  fireEvent.press(screen.getByRole('tab', { name: 'History' }));
  await press('Undo: Marked 2 × Chair missing', 'Undo it');
  expect(await screen.findByText(/^Undone by admin@example.com/)).toBeOnTheScreen();
  expect(await findButton('Scan to return')).toBeOnTheScreen();
});

test('marking units found after a count that rose asks whether they were in it', async () => {
  await renderApp({
    async seed(team) {
      const { chair } = await team.seed(addWeddingStock);
      const { id } = await team.seed((tx) => addSession(tx, { lent: [[chair, 2]] }));
      await team.run(takeBack, { sessionId: id, itemId: chair.id, units: { missing: 2 } });
      await team.run(recordCount, { itemId: chair.id, quantity: 200 });
      return `/item/${chair.id}`;
    },
  });
  await press(/^Mark found/, 'Put back in stock');
  expect(await findButton('We own 202')).toBeOnTheScreen();
  await press('We own 200');
  expect(await screen.findByText('Nothing needs attention')).toBeOnTheScreen();
});

test('finding charged units on a closed rental leads to their credit', async () => {
  await renderApp({
    async seed(team) {
      const { chair } = await team.seed(addWeddingStock);
      const session = await team.seed((tx) =>
        addSession(tx, { isRental: true, lent: [[chair, 2]] }),
      );
      const sessionId = session.id;
      await team.run(takeBack, { sessionId, itemId: chair.id, units: { missing: 2 } });
      const proposals = proposalsFor(await team.read(), session, session.startAt);
      await team.run(acceptProposals, { sessionId, proposals });
      await team.run(closeSession, { sessionId });
      return `/session/${sessionId}`;
    },
  });
  await press(/^Mark found/, 'Put back in stock');
  expect(await screen.findByText(/Harbour gala has a credit waiting/)).toBeOnTheScreen();
  await press(/^1 proposal for the bill/, 'Take 90.00 off the bill');
  expect(await screen.findByLabelText('Balance 27.00 USD')).toBeOnTheScreen();
});

test.each([
  [3, 'Remove the extension'],
  [2, 'Lower its fee to 30.00'],
])(
  'an edited due date that takes in %i days of a three-day extension offers: %s',
  async (days, remedy) => {
    await openSession((tx) => {
      const { id, dueAt, timeZone } = twoAtFifteenADay(tx);
      extend(tx, { sessionId: id, newDue: daysOn(dueAt, 3, timeZone), fee: 90_00 });
      return tx.edit('borrowSession', id, { dueAt: daysOn(dueAt, days, timeZone) });
    });
    await press(/^Needs attention/, remedy);
    expect(await screen.findByText('Nothing needs attention')).toBeOnTheScreen();
  },
);

test('a statement that cannot be made into a PDF says so', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('No space left'));
  await openSession(twoAtFifteenADay);
  await press('More actions', 'Share statement as PDF');
  await waitFor(() =>
    expect(screen.getByText(/^The document could not be made/)).toBeOnTheScreen(),
  );
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: expect.stringContaining('2 × 15.00 × 3 days') }),
  );
});
