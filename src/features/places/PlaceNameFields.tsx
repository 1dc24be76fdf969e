import type { ReactElement } from 'react';
import type { PlaceKind } from '@/core/storage/hierarchy';
import { placeFormText as text, placeKinds } from '@/i18n/places';
import { ChoiceField, TextField, type Form } from '@/ui';
import { kindOptions } from './wording';

export interface PlaceName {
  name: string;
  kind: PlaceKind;
}

interface Props {
  form: Form<PlaceName>;
  kinds: readonly PlaceKind[];
  hint?: string;
  onKind(kind: PlaceKind): void;
  onSubmit(): void;
}

export function PlaceNameFields({ form, kinds, hint, onKind, onSubmit }: Props): ReactElement {
  const { kind } = form.values;
  return (
    <>
      {kinds.length > 1 && (
        <ChoiceField
          label={text.kind}
          options={kindOptions(kinds)}
          value={kind}
          onChange={onKind}
        />
      )}
      <TextField
        {...form.field('name')}
        label={text.name}
        hint={hint}
        placeholder={text.example(placeKinds[kind].example)}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmit={onSubmit}
      />
    </>
  );
}
