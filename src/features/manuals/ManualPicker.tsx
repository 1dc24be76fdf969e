import { useMemo, type ReactElement } from 'react';
import { manualsInUse } from '@/core/guides/manuals';
import { sortByText } from '@/core/text/fold';
import { useCatalogue } from '@/hooks/useCatalogue';
import { manualsText as text } from '@/i18n/manuals';
import { OptionPicker } from '@/ui';

interface Props {
  selected: readonly string[];
  onPick(id: string): void;
  onClose(): void;
}

/** Offers the manuals that items and tutorials already have. */
export function ManualPicker(props: Props): ReactElement {
  const db = useCatalogue();
  const options = useMemo(
    () =>
      sortByText(manualsInUse(db), ({ manual }) => manual.fileName).map(({ manual, usedBy }) => ({
        value: manual.id,
        label: manual.fileName,
        meta: usedBy,
      })),
    [db],
  );
  return (
    <OptionPicker {...props} title={text.link} options={options} emptyText={text.noneToLink} />
  );
}
