import type { Catalogue } from '../data/catalogue';
import { joinedIndex } from '../data/joinedIndex';
import { diffTable } from '../data/table';
import { parentIdOf, type RecordOf } from '../records/registry';
import { NOWHERE } from '../catalogue/places';
import type { PlaceKind } from './hierarchy';

/** All that a place holds, at any depth. An item counts once, whatever its quantity. */
export type PlaceCounts = Readonly<Record<PlaceKind | 'item', number>>;

type Stored = RecordOf<'location' | 'container' | 'item'>;

interface Node {
  parent?: Node;
  counts: Record<keyof PlaceCounts, number>;
}

const EMPTY: PlaceCounts = { unit: 0, bay: 0, shelf: 0, zone: 0, box: 0, structureKit: 0, item: 0 };

/** From the largest kind of thing to the smallest. */
export const countedKinds = Object.keys(EMPTY) as (keyof PlaceCounts)[];

function nodeOf(nodes: Map<string, Node>, id: string): Node {
  let node = nodes.get(id);
  if (!node) nodes.set(id, (node = { counts: { ...EMPTY } }));
  return node;
}

function isWithin(node: Node, ancestor: Node): boolean {
  for (let at: Node | undefined = node; at; at = at.parent) if (at === ancestor) return true;
  return false;
}

/** Adds a record, with all that it holds, to every place above it, or takes it off them. */
function count(nodes: Map<string, Node>, record: Stored, sign: 1 | -1): void {
  const parentId = parentIdOf(record);
  if (record.type === 'item') {
    let at: Node | undefined = nodeOf(nodes, parentId ?? NOWHERE);
    for (; at; at = at.parent) at.counts.item += sign;
    return;
  }
  const node = nodeOf(nodes, record.id);
  if (sign > 0 && parentId) {
    const parent = nodeOf(nodes, parentId);
    // Commands cannot make a loop, but another client of the API could.
    if (!isWithin(parent, node)) node.parent = parent;
  }
  for (let at = node.parent; at; at = at.parent) {
    at.counts[record.kind] += sign;
    for (const kind of countedKinds) at.counts[kind] += sign * node.counts[kind];
  }
  if (sign < 0) node.parent = undefined;
}

const nodesOf = joinedIndex(
  () => new Map<string, Node>(),
  (nodes, before, db) => {
    for (const type of ['location', 'container', 'item'] as const) {
      diffTable<Stored>(before?.[type], db[type], (old, record) => {
        if (old && !old.deleted) count(nodes, old, -1);
        if (record && !record.deleted) count(nodes, record, 1);
      });
    }
  },
);

/** Under `NOWHERE` it counts the items that have no place. */
export function countsIn(db: Catalogue, placeId: string): PlaceCounts {
  return { ...(nodesOf(db).get(placeId)?.counts ?? EMPTY) };
}

export function holdsAnything(counts: PlaceCounts): boolean {
  return countedKinds.some((kind) => counts[kind] > 0);
}
