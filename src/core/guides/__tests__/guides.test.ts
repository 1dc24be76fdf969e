import { createCrew } from '@/testing/crew';
import { seededRandom } from '@/testing/random';
import { editNote, manualsInUse } from '../manuals';
import {
  blankStep,
  listTutorials,
  saveTutorial,
  setTutorialDeleted,
  stepsOf,
  tutorialsNeeding,
} from '../tutorials';

const { uuid } = seededRandom(99);
const step = (text) => ({ ...blankStep(uuid()), text });
const form = (steps, links = {}) => ({
  title: 'Arch',
  requiredItemIds: [],
  manualIds: [],
  steps,
  ...links,
});
const stepsOn = (phone) => stepsOf(listTutorials(phone.db)[0]).map(({ text }) => text);

test('drops blank steps, and refuses a tutorial that has no others', () => {
  const phone = createCrew().phone();
  expect(phone.run(saveTutorial, { fields: form([step(' ')]) }).failure).toEqual({
    kind: 'noSteps',
  });
  phone.must(saveTutorial, { fields: form([step(' Unpack '), step(''), step('Raise')]) });
  expect(stepsOn(phone)).toEqual(['Unpack', 'Raise']);
});

test('keeps the steps that two offline phones add and reword, in one order on both', () => {
  const crew = createCrew();
  const [ana, ben] = [crew.phone(), crew.phone('member')];
  const base = ana.must(saveTutorial, { fields: form([step('Unpack')]) });
  crew.syncAll();
  const [first] = base.steps;
  ana.must(saveTutorial, { base, fields: form([{ ...first, text: 'Unbox' }, step('Raise')]) });
  ben.must(saveTutorial, { base, fields: form([first, step('Weight')]) });
  crew.syncAll();

  expect(stepsOn(ana)).toEqual(stepsOn(ben));
  expect(stepsOn(ana)[0]).toBe('Unbox');
  expect(stepsOn(ana).slice(1).sort()).toEqual(['Raise', 'Weight']);
});

test('a deleted tutorial no longer needs its items or offers its manuals', () => {
  const phone = createCrew().phone();
  const item = phone.create('item', { title: 'Hoop', quantity: 1 });
  const manual = phone.create('attachment', { kind: 'note', fileName: 'Knots', noteText: 'Reef' });
  const fields = form([step('Raise')], { requiredItemIds: [item.id], manualIds: [manual.id] });
  const { id } = phone.must(saveTutorial, { fields });
  expect(tutorialsNeeding(phone.db, item.id)).toMatchObject([{ id }]);
  expect(manualsInUse(phone.db)).toEqual([{ manual, usedBy: 'Arch' }]);

  phone.must(setTutorialDeleted, { id, deleted: true });
  expect(tutorialsNeeding(phone.db, item.id)).toEqual([]);
  expect(manualsInUse(phone.db)).toEqual([]);
});

test('rewording a note keeps the title that it was given meanwhile', () => {
  const phone = createCrew().phone();
  const base = phone.create('attachment', { kind: 'note', fileName: 'Knots', noteText: 'Reef' });
  phone.must(editNote, { base, note: { fileName: 'Lashings', noteText: 'Reef' } });
  const saved = phone.must(editNote, { base, note: { fileName: 'Knots', noteText: 'Bowline' } });
  expect(saved).toMatchObject({ fileName: 'Lashings', noteText: 'Bowline' });
});
