import { addPurchases } from '@/core/assist/receipt';
import { assignCode } from '@/core/catalogue/codes';
import { setCondition } from '@/core/catalogue/condition';
import { saveSettings } from '@/core/catalogue/organisation';
import { placementIn } from '@/core/catalogue/places';
import { recordCount } from '@/core/checks/restock';
import { editNote } from '@/core/guides/manuals';
import { saveTutorial, setTutorialDeleted } from '@/core/guides/tutorials';
import { categoriseItems, moveItems, tagItems, undoBulkEdit } from '@/core/items/bulk';
import { formOf } from '@/core/items/form';
import { deleteItems, restoreItems } from '@/core/items/remove';
import { createItem, saveItemForm, updateItem } from '@/core/items/save';
import { addNamed, deleteNamed, renameNamed, restoreNamed } from '@/core/items/taxonomy';
import { prepareLabels } from '@/core/labels/labels';
import { addByFilter } from '@/core/packing/filter';
import { savePackingList, setPackingListDeleted } from '@/core/packing/lists';
import {
  addPackingRows,
  setPacked,
  setPackingRowsDeleted,
  setQtyNeeded,
} from '@/core/packing/rows';
import { packScanned, undoPackedScan } from '@/core/packing/scan';
import { condition } from '@/core/records/fields';
import { ok } from '@/core/result';
import { putAway, undoPutAway } from '@/core/scan/putAway';
import { applySteps } from '@/core/sheets/apply';
import { planImport } from '@/core/sheets/plan';
import { removeUnused, undoWrites } from '@/core/sheets/undo';
import { addPlace, deletePlace, movePlace, renamePlace, restorePlace } from '@/core/storage/places';
import { undoable, type Action, type Choices } from './choices';

const PLACES = ['location', 'container'] as const;
const NAMED = ['category', 'tag'] as const;

const someItems = (choose: Choices): { itemIds: string[] } => ({
  itemIds: [...new Set([choose.live('item').id, choose.live('item').id])],
});

const itemActions: Record<string, Action> = {
  createItem: (tx, choose) =>
    createItem(tx, {
      title: choose.text(),
      quantity: choose.int(20),
      qrCode: choose.chance(0.5) ? choose.code() : null,
      category: choose.name(),
      tags: [choose.name()],
      ...(choose.chance(0.5) && placementIn(choose.live(...PLACES))),
    }),
  editItem(tx, choose) {
    const item = choose.live('item');
    const opened = { item, form: formOf(tx.db, item) };
    const typed = choose.pick([
      { title: choose.text() },
      { notes: choose.text(), parLevel: String(choose.int(9)) },
      { notes: '', parLevel: '' },
      { rentalPrice: String(choose.int(50)), rentalUnit: choose.pick(['day', 'event'] as const) },
      { photoIds: item.photoIds.slice(1), tags: [] },
    ]);
    const input = { opened, form: { ...opened.form, ...typed } };
    return choose.chance(0.7)
      ? saveItemForm(tx, input)
      : ok(choose.later((then) => saveItemForm(then, input)));
  },
  attach(tx, choose) {
    const base = choose.live('item');
    const photo = tx.create('attachment', { kind: 'photo' });
    const note = tx.create('attachment', { kind: 'note', noteText: choose.text() });
    const patch = { photoIds: [...base.photoIds, photo.id], manualIds: [note.id] };
    return updateItem(tx, { base, patch });
  },
  editNote: (tx, { live, name, text }) =>
    editNote(tx, { base: live('attachment'), note: { fileName: name().trim(), noteText: text() } }),
  recordCount: (tx, { live, int }) =>
    recordCount(tx, { itemId: live('item').id, quantity: int(30) }),
  setCondition: (tx, { live, pick }) =>
    setCondition(tx, { itemId: live('item').id, condition: pick(condition.options) }),
  assignCode: (tx, { live, chance, code }) =>
    assignCode(tx, { ...live('item', ...PLACES), code: chance(0.8) ? code() : null }),
  prepareLabels: (tx, { live }) =>
    prepareLabels(tx, { ids: [live('item', ...PLACES).id], owner: '' }),
  deleteItems: (tx, { live }) => deleteItems(tx, { itemIds: [live('item').id] }),
  restoreItems: (tx, { deleted }) => restoreItems(tx, { itemIds: [deleted('item').id] }),
  moveItems(tx, choose) {
    const to = placementIn(choose.live(...PLACES));
    return undoable(choose, moveItems(tx, { ...someItems(choose), to }), undoBulkEdit);
  },
  tagItems(tx, choose) {
    const tags = { add: [choose.name()], remove: [choose.name()] };
    return undoable(choose, tagItems(tx, { ...someItems(choose), ...tags }), undoBulkEdit);
  },
  categoriseItems: (tx, choose) =>
    categoriseItems(tx, { ...someItems(choose), category: choose.name() }),
  addNamed: (tx, { pick, name }) => addNamed(tx, { type: pick(NAMED), name: name() }),
  renameNamed: (tx, { live, name }) => renameNamed(tx, { ...live(...NAMED), name: name() }),
  deleteNamed: (tx, { live }) => deleteNamed(tx, live(...NAMED)),
  restoreNamed: (tx, { deleted }) => restoreNamed(tx, deleted(...NAMED)),
  saveSettings: (tx, { int }) => saveSettings(tx, { taxRate: int(20_000) }),
  addPurchases: (tx, { text, name, int }) =>
    addPurchases(tx, [
      { title: text(), quantity: int(9), unitCost: 950, category: name(), aiSuggested: true },
    ]),
  importSheet(tx, choose) {
    const { text, name, code, live, int } = choose;
    const rows = [undefined, live('item').id].map((id, row) => {
      const place = { path: [name().trim()], container: name().trim() };
      const values = { title: text(), quantity: int(30), qrCode: code(), ...place };
      return { id, row, values, extras: [], causes: [] };
    });
    const { added, updated } = planImport(tx.db, rows);
    return undoable(choose, applySteps(tx, [...updated, ...added]), (then, { written, made }) => {
      undoWrites(then, written);
      return removeUnused(then, [...made].reverse());
    });
  },
};

const placeActions: Record<string, Action> = {
  addPlace(tx, { pick, live, name }) {
    const kind = pick(['unit', 'bay', 'shelf', 'box', 'structureKit'] as const);
    return addPlace(tx, {
      kind,
      name: name(),
      parentId: kind === 'unit' ? null : live('location').id,
    });
  },
  renamePlace: (tx, { live, text }) => renamePlace(tx, { place: live(...PLACES), name: text() }),
  movePlace: (tx, { live }) =>
    movePlace(tx, { place: live(...PLACES), parentId: live('location').id }),
  deletePlace: (tx, { live }) => deletePlace(tx, live(...PLACES)),
  restorePlace: (tx, { deleted }) => restorePlace(tx, deleted(...PLACES)),
  putAway(tx, choose) {
    const stowed = { thing: choose.live('item'), target: choose.live(...PLACES) };
    return undoable(choose, putAway(tx, stowed), undoPutAway);
  },
};

const listActions: Record<string, Action> = {
  savePackingList: (tx, { chance, live, text }) =>
    savePackingList(tx, { name: text(), base: chance(0.7) ? live('packingList') : undefined }),
  deletePackingList: (tx, choose) =>
    undoable(
      choose,
      setPackingListDeleted(tx, { id: choose.live('packingList').id, deleted: true }),
      (then, { id }) => setPackingListDeleted(then, { id, deleted: false }),
    ),
  addPackingRows: (tx, { live, int }) =>
    addPackingRows(tx, {
      listId: live('packingList').id,
      items: [{ itemId: live('item').id, qtyNeeded: int(9) }],
    }),
  addByFilter: (tx, { live }) =>
    addByFilter(tx, {
      listId: live('packingList').id,
      filter: { categoryIds: [live('category').id], tagIds: [] },
      amount: 'all',
    }),
  packScanned(tx, choose) {
    const scan = { listId: choose.live('packingList').id, found: choose.live('item', 'container') };
    return undoable(choose, packScanned(tx, scan), undoPackedScan);
  },
  setPacked: (tx, { live, chance }) =>
    setPacked(tx, { rowId: live('packingRow').id, packed: chance(0.5) }),
  setQtyNeeded: (tx, { live, int }) =>
    setQtyNeeded(tx, { rowId: live('packingRow').id, qtyNeeded: int(9) }),
  deletePackingRows: (tx, { live }) =>
    setPackingRowsDeleted(tx, { rowIds: [live('packingRow').id], deleted: true }),
  saveTutorial(tx, { chance, live, text, uuid }) {
    const base = chance(0.7) ? live('tutorial') : undefined;
    const kept = base?.steps.filter(() => chance(0.7)) ?? [];
    const steps = [{ id: uuid(), order: 0, text: text(), photoId: null }, ...kept];
    const fields = { title: text(), steps, requiredItemIds: [live('item').id], manualIds: [] };
    return saveTutorial(tx, { base, fields });
  },
  deleteTutorial: (tx, { live }) =>
    setTutorialDeleted(tx, { id: live('tutorial').id, deleted: true }),
};

export const catalogueActions = { ...itemActions, ...placeActions, ...listActions };
