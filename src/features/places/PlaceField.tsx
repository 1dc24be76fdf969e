import { useState, type ReactElement } from 'react';
import { placementIn, placeTrail, type Placement } from '@/core/catalogue/places';
import type { PlaceKind } from '@/core/storage/hierarchy';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { placeText } from '@/i18n/places';
import { SelectField, type FieldProps } from '@/ui';
import { PlacePicker } from './PlacePicker';
import { pathText } from './wording';

interface Props extends FieldProps {
  value: Placement;
  onChange(placement: Placement): void;
  /** The kind of place that is being put somewhere, when it is not an item. */
  placing?: PlaceKind;
}

export function PlaceField({ value, onChange, placing, ...field }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const path = useCatalogueValue((db) => pathText(placeTrail(db, value)));
  return (
    <>
      <SelectField
        {...field}
        text={path}
        placeholder={placeText.none}
        icon="map-marker-outline"
        onPress={() => setPicking(true)}
        onClear={() => onChange(placementIn(null))}
      />
      {picking && (
        <PlacePicker
          title={field.label}
          selected={value}
          placing={placing}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
