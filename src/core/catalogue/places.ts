import { getLive, type Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import { limits } from '../limits';
import type { Container, Location } from '../records/registry';

/** Where an item is. In a container, it is wherever that container is. */
export interface Placement {
  locationId: string | null;
  containerId: string | null;
}

export type Place = Location | Container;

/** The key under which the indexes below list what has no place. */
export const NOWHERE = '';

export const locationsIn = groupBy('location', ({ parentId }) => parentId ?? NOWHERE);
export const containersIn = groupBy('container', ({ locationId }) => locationId ?? NOWHERE);
/** The items directly in a container or location. */
export const itemsIn = groupBy('item', (item) => item.containerId ?? item.locationId ?? NOWHERE);

export function placementIn(place: Pick<Place, 'type' | 'id'> | null): Placement {
  return {
    locationId: place?.type === 'location' ? place.id : null,
    containerId: place?.type === 'container' ? place.id : null,
  };
}

/** The places from the unit down to the one given. */
export function placeTrail(db: Catalogue, placement: Partial<Placement>): Place[] {
  const container = getLive(db, 'container', placement.containerId);
  const trail: Place[] = container ? [container] : [];
  let location = getLive(db, 'location', (container ?? placement).locationId);
  for (let level = 0; location && level < limits.locationLevels; level++) {
    trail.unshift(location);
    location = getLive(db, 'location', location.parentId);
  }
  return trail;
}
