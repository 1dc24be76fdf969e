/**
 * A catalogue repeats a few thousand words many times over, so search reads each distinct word
 * once instead of each item. Categories, tags and places are held by id: renaming one, or moving
 * a box, touches no item.
 */
import { placementIn, placeTrail, type Place } from '../catalogue/places';
import { getLive, type Catalogue } from '../data/catalogue';
import { joinedIndex } from '../data/joinedIndex';
import { diffTable } from '../data/table';
import type { Item } from '../records/registry';
import { fold } from '../text/fold';
import { addText, emptyLexicon, type Lexicon } from './lexicon';
import { slotOf } from './slots';

/** A new object whenever anything searchable has changed. */
export interface TextIndex {
  titles: Lexicon;
  /** The words of notes and codes. */
  details: Lexicon;
  /** The names of categories and tags, and the paths of places. */
  links: Lexicon;
}

type Postings = Map<string, number[]>;

interface Kept {
  index: TextIndex;
  postings: Record<keyof TextIndex, Postings>;
}

const LINKED = ['category', 'tag', 'location', 'container'] as const;

const keptOf = joinedIndex<Kept>(
  () => ({
    index: { titles: emptyLexicon(), details: emptyLexicon(), links: emptyLexicon() },
    postings: { titles: new Map(), details: new Map(), links: new Map() },
  }),
  (kept, before, db) => {
    const renamed = LINKED.some((type) => before?.[type] !== db[type]);
    if (!renamed && before?.item === db.item) return;
    const linkCount = kept.postings.links.size;
    followItems(kept, before, db);
    const relinked = renamed || kept.postings.links.size > linkCount;
    const links = relinked ? nameLinks(db, kept.postings.links) : kept.index.links;
    kept.index = { ...kept.index, links };
  },
);

export function wordsOf(text: string): string[] {
  const folded = fold(text);
  return folded ? folded.split(' ') : [];
}

const foldedNames = new WeakMap<object, string>();

export function foldedName(record: { name: string }): string {
  if (!foldedNames.has(record)) foldedNames.set(record, fold(record.name));
  return foldedNames.get(record)!;
}

export function foldedPath(db: Catalogue, place: Place): string {
  return placeTrail(db, placementIn(place)).map(foldedName).join(' ');
}

/** Built on first use. After that only changed items are read. */
export function textIndexOf(db: Catalogue): TextIndex {
  return keptOf(db).index;
}

function followItems(
  { index, postings }: Kept,
  before: Catalogue | undefined,
  db: Catalogue,
): void {
  // Removals wait until the end: an edit puts most words straight back, and a bulk edit then
  // passes over each list once.
  const leaving = new Map<number[], Set<number>>();

  const remove: Visit = (part, key, slot) => {
    const holders = postings[part].get(key)!;
    leaving.set(holders, (leaving.get(holders) ?? new Set<number>()).add(slot));
  };
  const add: Visit = (part, key, slot) => {
    let holders = postings[part].get(key);
    if (!holders) {
      postings[part].set(key, (holders = [slot]));
      if (part !== 'links') addText(index[part], key, holders);
    } else if (!leaving.get(holders)?.delete(slot)) {
      holders.push(slot);
    }
  };

  diffTable(before?.item, db.item, (old, item) => {
    if (old && !old.deleted) eachKey(old, slotOf(db, old.id), remove);
    if (item && !item.deleted) eachKey(item, slotOf(db, item.id), add);
  });
  leaving.forEach((gone, holders) => {
    if (gone.size === 0) return;
    let length = 0;
    for (const slot of holders) if (!gone.has(slot)) holders[length++] = slot;
    holders.length = length;
  });
}

type Visit = (part: keyof TextIndex, key: string, slot: number) => void;

function eachKey(item: Item, slot: number, visit: Visit): void {
  const details = item.qrCode ? `${item.notes} ${item.qrCode}` : item.notes;
  const placeId = item.containerId ?? item.locationId;
  new Set(wordsOf(item.title)).forEach((word) => visit('titles', word, slot));
  if (details) new Set(wordsOf(details)).forEach((word) => visit('details', word, slot));
  if (placeId) visit('links', placeId, slot);
  if (item.categoryId) visit('links', item.categoryId, slot);
  item.tagIds.forEach((id) => visit('links', id, slot));
}

function nameLinks(db: Catalogue, postings: Postings): Lexicon {
  const links = emptyLexicon();
  postings.forEach((holders, id) => {
    const place = getLive(db, 'container', id) ?? getLive(db, 'location', id);
    const named = getLive(db, 'tag', id) ?? getLive(db, 'category', id);
    if (place) addText(links, foldedPath(db, place), holders);
    else if (named) addText(links, foldedName(named), holders);
  });
  return links;
}
