import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { getLive, type Catalogue } from '@/core/data/catalogue';
import { blankForm, copyForm, formOf } from '@/core/items/form';
import { livePlacement } from '@/core/items/placement';
import { NotFound } from '@/features/shell/NotFound';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { useWorkspace } from '@/hooks/useWorkspace';
import { itemText } from '@/i18n/items';
import { ItemEditor } from './ItemEditor';

/** An editor reads the catalogue once, as it opens, and is not drawn again by a sync. */
function useSnapshot(): Catalogue {
  return useWorkspace().device.data().db;
}

export function NewItemScreen(): ReactElement {
  const {
    placeId,
    code = '',
    copy,
  } = useLocalSearchParams<{ placeId?: string; code?: string; copy?: string }>();
  const db = useSnapshot();
  const original = getLive(db, 'item', copy);
  const place = livePlacement(db, { containerId: placeId, locationId: placeId });
  return (
    <ItemEditor start={original ? copyForm(db, original) : blankForm({ place, qrCode: code })} />
  );
}

export function EditItemScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const db = useSnapshot();
  const live = useCatalogueValue((latest) => getLive(latest, 'item', id));
  // Once open, the editor stays: a colleague's deletion must not take away what was typed.
  const [item, setItem] = useState(live);
  if (live && !item) setItem(live);
  return item ? (
    <ItemEditor item={item} start={formOf(db, item)} />
  ) : (
    <NotFound what={itemText.noun} />
  );
}
