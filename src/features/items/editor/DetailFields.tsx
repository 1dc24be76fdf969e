import { memo, type ReactElement } from 'react';
import { settingsOf } from '@/core/catalogue/organisation';
import type { ItemForm } from '@/core/items/form';
import type { SuggestedField } from '@/core/items/suggestion';
import * as field from '@/core/records/fields';
import { ManualsField } from '@/features/manuals/ManualsField';
import { PlaceField } from '@/features/places/PlaceField';
import { CodeField } from '@/features/scan/CodeField';
import { CategoryField } from '@/features/taxonomy/CategoryField';
import { TagsField } from '@/features/taxonomy/TagsField';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { editorText as text, itemFieldNames as names, rentalUnitNames } from '@/i18n/itemEditor';
import { conditionNames } from '@/i18n/items';
import {
  Abreast,
  ChoiceField,
  CountField,
  DateField,
  MoneyField,
  space,
  Text,
  TextField,
  type Form,
} from '@/ui';

const conditions = field.condition.options.map((value) => ({
  value,
  label: conditionNames[value],
}));
const rentalUnits = field.rentalUnit.options.map((value) => ({
  value,
  label: rentalUnitNames[value],
}));

// The form is long, so a key that is typed draws only its own field again.
const Place = memo(PlaceField);
const Category = memo(CategoryField);
const Tags = memo(TagsField);
const Choice = memo(ChoiceField) as typeof ChoiceField;
const Notes = memo(TextField);
const Code = memo(CodeField);
const Manuals = memo(ManualsField);
const Money = memo(MoneyField);
const Day = memo(DateField);
const Count = memo(CountField);

interface Props {
  form: Form<ItemForm>;
  highlighted: readonly SuggestedField[];
}

/** Everything about an item that may be left blank, apart from its photos. */
export function DetailFields({ form, highlighted }: Props): ReactElement {
  const currency = useCatalogueValue((db) => settingsOf(db).currency);
  return (
    <>
      <Abreast>
        <Place label={names.place} {...form.field('place')} />
        <Category {...form.field('category')} highlighted={highlighted.includes('category')} />
      </Abreast>
      <Abreast>
        <Tags {...form.field('tags')} />
        <Choice label={names.condition} options={conditions} {...form.field('condition')} />
      </Abreast>
      <Notes
        label={names.notes}
        multiline
        highlighted={highlighted.includes('notes')}
        {...form.field('notes')}
      />
      <Code type="item" {...form.field('qrCode')} />
      <Manuals {...form.field('manualIds')} />

      <Heading title={text.pricing} />
      <Abreast>
        <Money label={names.rentalPrice} currency={currency} {...form.field('rentalPrice')} />
        <Choice label={names.rentalUnit} options={rentalUnits} {...form.field('rentalUnit')} />
      </Abreast>
      <Money
        label={names.unitCost}
        hint={text.unitCostHint}
        currency={currency}
        {...form.field('unitCost')}
      />

      <Heading title={text.warnings} />
      <Abreast>
        <Day label={names.expiryDate} {...form.field('expiryDate')} />
        <Count label={names.parLevel} hint={text.parHint} {...form.field('parLevel')} />
      </Abreast>
    </>
  );
}

function Heading({ title }: { title: string }): ReactElement {
  return (
    <Text variant="heading" role="heading" aria-level={2} style={{ marginTop: space.md }}>
      {title}
    </Text>
  );
}
