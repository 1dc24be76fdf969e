import { formatCount, plural } from './common';

export const historyText = {
  movements: {
    lend: (units: string): string => `Lent ${units}`,
    return: (units: string): string => `Returned ${units}`,
    damaged: (units: string): string => `Returned ${units} damaged`,
    broken: (units: string): string => `Returned ${units} broken`,
    missing: (units: string): string => `Marked ${units} missing`,
    found: (units: string): string => `Found ${units}`,
    repaired: (units: string): string => `Repaired ${units}`,
  },
  sum: (name: string, amount: string): string => `${name}: ${amount}`,
  withFee: (extended: string, fee: string): string => `${extended}, for ${fee}`,
  lentMany: (units: number): string => `Lent ${plural(units, 'unit')}`,
  checkedInMany: (units: number): string => `Checked in ${plural(units, 'unit')}`,
  paidMany: (count: number): string => `${plural(count, 'payment')} recorded`,
  created: 'Session created',
  closed: 'Session closed',
  someone: 'A team member',
  undone: (whoAndWhen: string): string => `Undone by ${whoAndWhen}`,
  undo: (what: string): string => `Undo: ${what}`,
  undoConfirm: 'Undo it',
  undoQuestion: 'Undo this?',
  undoMessage: (what: string): string => `${what}. It stays in the history, marked as undone.`,
  note: (note: string): string => `“${note}”`,
  photo: 'Show the photo',
};

export const attentionText = {
  title: 'Needs attention',
  intro:
    'These records disagree, as they can when crews work offline. Nothing was thrown away: say what really happened.',
  summary: (count: number): string => `${plural(count, 'question')} about records that disagree`,
  settled: 'Settled',
  none: {
    title: 'Nothing needs attention',
    message: 'If offline crews lend the same stock or record something twice, it shows here.',
  },
  openSession: (name: string): string => `Open the session of ${name}`,
  openItem: (title: string): string => `Open ${title}`,
  line: (title: string, counts: string): string => `${title}: ${counts}`,
  weOwn: (qty: number): string => `We own ${formatCount(qty)}`,
  duplicate: {
    titles: {
      lend: 'Lent twice?',
      return: 'Returned twice?',
      charge: 'Charged twice?',
      payment: 'Paid twice?',
    },
    message: 'Two phones recorded the same thing. Both count until you decide.',
    mistake: 'Count it once',
    happened: 'Both happened',
  },
  extension: {
    title: 'Extended twice',
    message: 'Two phones extended this session. Both count until you decide.',
    mistake: (when: string): string => `Keep one, to ${when}`,
    happened: 'Keep both',
  },
  overReturned: {
    title: 'More came back than went out',
    message: 'Either a return was recorded twice, or some units went out unrecorded.',
    missingGoFirst:
      'Removing the extra returns clears the missing units first, unless both phones reported them. If they really are missing, undo the wrong return in the session’s history.',
    mistake: 'Remove the extra returns',
    happened: 'More went out',
  },
  overLoaded: {
    title: 'One load recorded twice?',
    message:
      'Two phones lent these, and together they come to more than was planned or owned. All of it counts until you decide.',
    stockFor: (qty: number): string => `stock for ${formatCount(qty)}`,
    mistake: (by: number): string => `Take off the extra ${formatCount(by)}`,
    happened: 'All of it went out',
  },
  idleExtension: {
    title: 'Days billed twice?',
    message: (due: string, inPart: boolean): string =>
      `The due date was changed to ${due}, so the rent already covers ${inPart ? 'some' : 'the'} days of this extension.`,
    remove: 'Remove the extension',
    lower: (fee: string): string => `Lower its fee to ${fee}`,
    happened: 'Keep its fee',
  },
  overLent: {
    title: (title: string, by: number): string => `${title} is over-lent by ${formatCount(by)}`,
    message: (out: number, owned: number): string =>
      `The records show ${formatCount(out)} out, of ${formatCount(owned)} in stock.`,
    mistake: (by: number): string => `Take ${formatCount(by)} off the latest lend`,
  },
  countInDoubt: {
    title: (title: string): string => `Already counted? ${title}`,
    message: (by: number, counted: number, quantity: number): string =>
      `${plural(by, 'missing or broken unit is', 'missing or broken units are')} back, and the last count, of ${formatCount(counted)}, may already include ${by === 1 ? 'it' : 'them'}. The quantity stays at ${formatCount(quantity)} until you decide.`,
    counted: (qty: number): string => `Counted ${formatCount(qty)}`,
  },
};
