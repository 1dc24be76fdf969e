import { blankForm } from '../form';
import { fillBlanks, unreviewed } from '../suggestion';

const suggestion = { title: 'Haze fluid', category: 'Supplies', details: '5 litres' };

describe('a suggestion from a photo', () => {
  it('fills only the fields that are blank', () => {
    const form = blankForm({ title: 'Fog juice', notes: ' ' });
    expect(fillBlanks(form, suggestion)).toEqual({ category: 'Supplies', notes: '5 litres' });
  });

  it('proposes nothing for what it could not read', () => {
    const proposed = fillBlanks(blankForm(), { ...suggestion, category: null, details: '' });
    expect(unreviewed(blankForm(proposed), proposed)).toEqual(['title']);
  });

  it('needs no accepting in a field that the person has since edited', () => {
    const proposed = fillBlanks(blankForm(), suggestion);
    const form = blankForm({ ...proposed, title: 'Haze fluid, water based', category: '' });
    expect(unreviewed(form, proposed)).toEqual(['notes']);
  });
});
