import type { Catalogue } from '../data/catalogue';
import type { BorrowSession } from '../records/registry';
import { actionKey, byAge, deviceOf, entriesOf, type Entry } from './entries';
import { gather, type Group } from './lists';

/** What one tap did, or an unbroken run of scans of one item. */
export interface Deed {
  entries: Group<Entry>;
  /** The entry that undid it. */
  undo?: Entry;
}

/** Deeds that share this key read as one when they follow each other. */
function runKey({ entries: [entry, ...others], undo }: Deed): string | null {
  if (others.length > 0 || entry.type !== 'movement') return null;
  if (entry.qty !== 1 || entry.note || entry.photoId) return null;
  return `${entry.lineId} ${entry.kind} ${deviceOf(entry)} ${!undo}`;
}

/** Latest first. A scan whose quantity was then typed shows only as what was typed. */
export function timelineOf(db: Catalogue, session: BorrowSession): Deed[] {
  const all = entriesOf(db, session.id);
  const undos = new Map(all.map((entry) => [entry.reverses, entry]));
  const shown = all
    .filter((entry) => {
      const undo = undos.get(entry.id);
      // A payment shows even on a plain loan, which another phone may have made of a rental.
      const isVoid = entry.type === 'charge' && !session.isRental;
      const retyped = undo?.type === 'movement' && undo.retyped;
      return entry.reverses === null && !retyped && !isVoid;
    })
    .sort((a, b) => a.at - b.at || byAge(a, b));

  const deeds: Deed[] = [];
  let lastKey: string | null = null;
  for (const entries of gather(shown, (entry) => `${actionKey(entry)} ${undos.has(entry.id)}`)) {
    const deed = { entries, undo: undos.get(entries[0].id) };
    const key = runKey(deed);
    if (key !== null && key === lastKey) deeds[deeds.length - 1]?.entries.push(entries[0]);
    else deeds.push(deed);
    lastKey = key;
  }
  return deeds.reverse();
}
