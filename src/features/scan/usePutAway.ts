import { useState } from 'react';
import { nameOf, type Coded } from '@/core/catalogue/codes';
import type { Place } from '@/core/catalogue/places';
import { goesInto, putAway, undoPutAway, type Stowed } from '@/core/scan/putAway';
import { findPlace } from '@/core/storage/places';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { useRun } from '@/hooks/useWorkspace';
import { describeFailure } from '@/i18n/common';
import { putAwayText as text } from '@/i18n/scan';
import type { ScanFeedback } from './ScanSurface';

interface PutAway {
  target: Place | undefined;
  /** The latest first, and each thing once. */
  moves: Stowed[];
  fill(placeId: string | null): void;
  take(scanned: Coded): ScanFeedback;
  undo(move: Stowed): ScanFeedback;
}

export function usePutAway(firstPlaceId: string | undefined): PutAway {
  const run = useRun();
  const [targetId, fill] = useState(firstPlaceId ?? null);
  const [moves, setMoves] = useState<Stowed[]>([]);
  const target = useCatalogueValue((db) => findPlace(db, targetId));
  const without = (all: Stowed[], id: string): Stowed[] =>
    all.filter(({ thing }) => thing.id !== id);

  function take(scanned: Coded): ScanFeedback {
    const name = nameOf(scanned);
    if (!target || !goesInto(scanned, target)) {
      if (!target && scanned.type === 'item')
        return { tone: 'amber', message: text.placeFirst(name) };
      fill(scanned.id);
      return { tone: 'green', message: text.filling(name) };
    }
    const moved = run(putAway, { thing: scanned, target });
    if (!moved.ok) return { tone: 'red', message: describeFailure(moved.failure) };
    setMoves((all) => {
      // After a second scan, Undo must still lead back to where the thing came from.
      const same = all.find((move) => move.thing.id === scanned.id && move.target.id === target.id);
      return [same ?? moved.value, ...without(all, scanned.id)];
    });
    return { tone: 'green', message: text.moved(name, target.name) };
  }

  function undo(move: Stowed): ScanFeedback {
    setMoves((all) => without(all, move.thing.id));
    return run(undoPutAway, move).ok
      ? { tone: 'green', message: text.undone(nameOf(move.thing)) }
      : { tone: 'red', message: text.movedSince };
  }

  return { target, moves, fill, take, undo };
}
