import { placementIn, type Placement } from '../catalogue/places';
import { getLive, type Catalogue } from '../data/catalogue';

/** A place that has been deleted is no place. */
export function livePlacement(db: Catalogue, place: Partial<Placement>): Placement {
  return placementIn(
    getLive(db, 'container', place.containerId) ??
      getLive(db, 'location', place.locationId) ??
      null,
  );
}
