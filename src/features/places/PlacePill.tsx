import type { ReactElement } from 'react';
import { placeTrail, type Placement } from '@/core/catalogue/places';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { Badge, placeTint } from '@/ui';
import { pathText } from './wording';

/** The last two steps of a path, in its unit's colour. It takes no taps, so it can sit in a row. */
export function PlacePill({ placement }: { placement: Partial<Placement> }): ReactElement | null {
  const trail = useCatalogueValue((db) => placeTrail(db, placement));
  const [root] = trail;
  return root ? <Badge label={pathText(trail.slice(-2))} tint={placeTint(root.id)} /> : null;
}
