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
import { addEntry, addHolder, emptyLexicon, removeHolders, setText, type Lexicon } from './lexicon';

/** A new object whenever anything searchable has changed. */
export interface TextIndex {
  titles: Lexicon;
  /** The words of notes and codes. */
  details: Lexicon;
  /** The names of categories and tags, and the paths of places. */
  links: Lexicon;
}

const LINKED = ['category', 'tag', 'location', 'container'] as const;

const keptOf = joinedIndex<{ index: TextIndex }>(
  () => ({ index: { titles: emptyLexicon(), details: emptyLexicon(), links: emptyLexicon() } }),
  (kept, before, db) => {
    const renamed = LINKED.some((type) => before?.[type] !== db[type]);
    if (!renamed && before?.item === db.item) return;
    const { titles, details, links } = kept.index;
    if (renamed) links.entries.forEach((entry, id) => setText(links, entry, linkText(db, id)));
    followItems(titles, before, db, (item) => wordsOf(item.title));
    followItems(details, before, db, (item) => wordsOf(`${item.notes} ${item.qrCode ?? ''}`));
    followItems(links, before, db, linksOf, (id) => linkText(db, id));
    kept.index = { titles, details, links };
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
  lexicon: Lexicon,
  before: Catalogue | undefined,
  db: Catalogue,
  keysOf: (item: Item) => readonly string[],
  textOf = (key: string): string => key,
): void {
  // Removals wait until the end: an edit puts most words straight back, and a bulk edit then
  // passes over each list once.
  const leaving = new Map<number, Set<number>>();

  diffTable(before?.item, db.item, (old, item, slot) => {
    for (const key of old && !old.deleted ? keysOf(old) : []) {
      const entry = lexicon.entries.get(key)!;
      leaving.set(entry, (leaving.get(entry) ?? new Set<number>()).add(slot));
    }
    for (const key of new Set(item && !item.deleted ? keysOf(item) : [])) {
      const entry = lexicon.entries.get(key);
      if (entry === undefined) addEntry(lexicon, key, textOf(key), slot);
      else if (!leaving.get(entry)?.delete(slot)) addHolder(lexicon, entry, slot);
    }
  });
  leaving.forEach((gone, entry) => gone.size > 0 && removeHolders(lexicon, entry, gone));
}

function linksOf({ containerId, locationId, categoryId, tagIds }: Item): string[] {
  return [containerId ?? locationId, categoryId, ...tagIds].filter((id) => id !== null);
}

function linkText(db: Catalogue, id: string): string {
  const place = getLive(db, 'container', id) ?? getLive(db, 'location', id);
  if (place) return foldedPath(db, place);
  const named = getLive(db, 'tag', id) ?? getLive(db, 'category', id);
  return named ? foldedName(named) : '';
}
