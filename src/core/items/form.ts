import type { Placement } from '../catalogue/places';
import { getLive, type Catalogue } from '../data/catalogue';
import type { CalendarDate } from '../dates';
import { limits } from '../limits';
import {
  parseCount,
  parseMoney,
  plainMoney,
  type NumberFailure,
  type ParsedNumber,
} from '../numbers';
import type { CodeFailure } from '../catalogue/codes';
import type { Condition, Item, RentalUnit } from '../records/registry';
import { stockOf } from '../stock/stock';
import { tidy } from '../text/fold';
import { tagsOf } from './taxonomy';

/** An item as typed. Its category and tags are names, so none is made until the item is saved. */
export interface ItemForm {
  title: string;
  quantity: string;
  /** A person set the quantity, instead of leaving it as the form opened. */
  quantityChosen: boolean;
  category: string;
  tags: readonly string[];
  place: Placement;
  condition: Condition;
  expiryDate: CalendarDate | null;
  parLevel: string;
  rentalPrice: string;
  rentalUnit: RentalUnit;
  unitCost: string;
  notes: string;
  qrCode: string;
  photoIds: string[];
  manualIds: string[];
  aiSuggested: boolean;
}

export type FieldProblem =
  | NumberFailure
  | CodeFailure
  | { kind: 'required' | 'quantityNotChosen' }
  | { kind: 'tooLong' | 'tooMany'; most: number }
  | { kind: 'fewerThanOut'; out: number };
export type FormProblems = Partial<Record<keyof ItemForm, FieldProblem>>;

type TypedFields = Pick<Item, 'title' | 'quantity' | 'parLevel' | 'rentalPrice' | 'unitCost'>;

export function blankForm(start: Partial<ItemForm> = {}): ItemForm {
  return {
    title: '',
    quantity: '1',
    quantityChosen: false,
    category: '',
    tags: [],
    place: { locationId: null, containerId: null },
    condition: 'ok',
    expiryDate: null,
    parLevel: '',
    rentalPrice: '',
    rentalUnit: 'day',
    unitCost: '',
    notes: '',
    qrCode: '',
    photoIds: [],
    manualIds: [],
    aiSuggested: false,
    ...start,
  };
}

export function formOf(db: Catalogue, item: Item): ItemForm {
  const money = (amount: number | null): string => (amount === null ? '' : plainMoney(amount));
  return {
    title: item.title,
    quantity: String(stockOf(db, item).quantity),
    quantityChosen: false,
    category: getLive(db, 'category', item.categoryId)?.name ?? '',
    tags: tagsOf(db, item).map(({ name }) => name),
    place: { locationId: item.locationId, containerId: item.containerId },
    condition: item.condition,
    expiryDate: item.expiryDate,
    parLevel: String(item.parLevel ?? ''),
    rentalPrice: money(item.rentalPrice),
    rentalUnit: item.rentalUnit ?? 'day',
    unitCost: money(item.unitCost),
    notes: item.notes,
    qrCode: item.qrCode ?? '',
    photoIds: item.photoIds,
    manualIds: item.manualIds,
    aiSuggested: item.aiSuggested,
  };
}

/** A new item like this one. Its code, count and condition describe only the original. */
export function copyForm(db: Catalogue, item: Item): ItemForm {
  return { ...formOf(db, item), qrCode: '', quantity: '1', condition: 'ok' };
}

/** The next item off the same shelf. */
export function nextForm({ place, category, rentalUnit }: ItemForm): ItemForm {
  return blankForm({ place, category, rentalUnit });
}

/** Reads the fields that are typed. The values count only when there are no problems. */
export function parseForm(form: ItemForm): { values: TypedFields; problems: FormProblems } {
  const problems: FormProblems = {};
  const read = (field: keyof TypedFields, parse: (text: string) => ParsedNumber): number | null => {
    if (!form[field].trim()) return null;
    const parsed = parse(form[field]);
    if (parsed.ok) return parsed.value;
    problems[field] = parsed.failure;
    return null;
  };
  const values = {
    title: tidy(form.title),
    quantity: read('quantity', parseCount) ?? 0,
    parLevel: read('parLevel', parseCount),
    rentalPrice: read('rentalPrice', parseMoney),
    unitCost: read('unitCost', parseMoney),
  };

  for (const field of ['title', 'quantity'] as const) {
    if (!form[field].trim()) problems[field] = { kind: 'required' };
  }
  for (const [field, { length }, kind, most] of [
    ['title', values.title, 'tooLong', limits.nameLength],
    ['notes', form.notes, 'tooLong', limits.notesLength],
    ['tags', form.tags, 'tooMany', limits.tagsPerItem],
  ] as const) {
    if (length > most) problems[field] = { kind, most };
  }
  return { values, problems };
}
