import type { ReactElement } from 'react';
import { placeTrail, type Placement } from '@/core/catalogue/places';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { Badge } from '@/ui';
import { unitTint } from './tints';
import { pathText } from './wording';

/** Where something is, with a pin in its unit's colour. It takes no taps, so it can sit in a row. */
export function PlacePill({ placement }: { placement: Partial<Placement> }): ReactElement | null {
  const trail = useCatalogueValue((db) => placeTrail(db, placement));
  const tint = useCatalogueValue((db) => trail[0] && unitTint(db, trail[0].id));
  if (!tint) return null;
  // Every bay may have a "Shelf A", while a container's name stands alone.
  const steps = trail.slice(placement.containerId ? -1 : -2);
  return <Badge label={pathText(steps)} icon="map-marker" iconColor={tint.fill} />;
}
