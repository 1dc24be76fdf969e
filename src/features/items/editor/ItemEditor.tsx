import { useRouter } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { nextForm, type ItemForm } from '@/core/items/form';
import { awaitsQuantity, numberInTitle, withTitle } from '@/core/items/quantityRule';
import { saveItemForm } from '@/core/items/save';
import type { Item } from '@/core/records/registry';
import { itemTally } from '@/core/stock/tally';
import { SuggestFromPhoto } from '@/features/assist/SuggestFromPhoto';
import { PhotoField } from '@/features/photos/PhotoField';
import { Screen } from '@/features/shell/Screen';
import { useGoBack } from '@/features/shell/useGoBack';
import { useLeaveGuard } from '@/features/shell/useLeaveGuard';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { useRun } from '@/hooks/useWorkspace';
import { common, describeFailure } from '@/i18n/common';
import {
  editorText as text,
  itemFieldNames as names,
  proposalText,
  quantityText,
} from '@/i18n/itemEditor';
import { Notice, TextField, useForm, useToast } from '@/ui';
import { describeProblem } from './describeProblem';
import { DetailFields } from './DetailFields';
import { QuantityField } from './QuantityField';
import { SaveBar } from './SaveBar';
import { useSuggestion } from './useSuggestion';

interface Props {
  /** The form as it opens. */
  start: ItemForm;
  /** The item as it was when `start` was read from it. Left out for a new one. */
  item?: Item;
}

/** "Save and add another" starts a fresh form, so nothing late from the last item lands in it. */
export function ItemEditor(props: Props): ReactElement {
  const [opened, setOpened] = useState({ ...props, round: 0 });
  const { round, ...form } = opened;
  return (
    <EditorForm key={round} {...form} onNext={(start) => setOpened({ start, round: round + 1 })} />
  );
}

function EditorForm({
  start,
  item,
  onNext,
}: Props & { onNext(start: ItemForm): void }): ReactElement {
  const router = useRouter();
  const run = useRun();
  const toast = useToast();
  const back = item ? (`/item/${item.id}` as const) : undefined;
  const goBack = useGoBack(back);
  const form = useForm(start);
  const suggestion = useSuggestion(form);
  const release = useLeaveGuard(form.dirty);
  const out = useCatalogueValue((db) => (item ? itemTally(db, item.id).out : 0));
  const [preparingPhoto, setPreparingPhoto] = useState(false);
  // A second tap can land while the screen is still sliding away.
  const saved = useRef(false);

  const { values } = form;
  const asking = awaitsQuantity(values, item?.title);
  const reviewing = suggestion.pending.length > 0;

  function blockedBy(): string | undefined {
    if (reviewing) return proposalText.blocked;
    if (asking) return quantityText.blocked;
    return preparingPhoto ? text.preparingPhoto : undefined;
  }

  function save(then: () => void): void {
    if (saved.current) return;
    const result = run(saveItemForm, { form: values, opened: item && { item, form: start } });
    if (result.ok) {
      const { id, title } = result.value;
      const action = { label: text.view, onPress: () => router.push(`/item/${id}`) };
      saved.current = true;
      if (item) toast(text.saved);
      else toast(text.added(title), { action });
      release();
      then();
    } else if (result.failure.kind === 'badForm') {
      const problems = Object.entries(result.failure.problems);
      form.setErrors(
        Object.fromEntries(
          problems.map(([name, problem]) => [name, describeProblem(name, problem)]),
        ),
      );
    } else toast(describeFailure(result.failure), { error: true });
  }

  return (
    <Screen
      title={item ? text.editTitle : text.newTitle}
      back={back}
      footer={
        <SaveBar
          form={form}
          blockedBy={blockedBy()}
          onSave={() => save(goBack)}
          onSaveAndAdd={item ? undefined : () => save(() => onNext(nextForm(values)))}
        />
      }
    >
      <TextField
        {...form.field('title')}
        label={names.title}
        placeholder={text.titleExample}
        autoFocus={!item}
        highlighted={suggestion.pending.includes('title')}
        onChange={(title) =>
          form.set({ title, quantityChosen: withTitle(values, title).quantityChosen })
        }
      />
      <QuantityField
        {...form.field('quantity')}
        asking={asking}
        offered={numberInTitle(values.title)}
        out={out}
        onChoose={(quantity) => form.set({ quantity, quantityChosen: true })}
      />
      <PhotoField
        label={names.photoIds}
        onBusyChange={setPreparingPhoto}
        {...form.field('photoIds')}
      />
      <SuggestFromPhoto photoId={values.photoIds[0]} onSuggestion={suggestion.offer} />
      {reviewing && (
        <Notice
          icon="creation-outline"
          title={proposalText.title}
          message={proposalText.check}
          actions={[
            { label: proposalText.accept, onPress: suggestion.accept },
            { label: common.discard, onPress: suggestion.discard },
          ]}
        />
      )}
      <DetailFields form={form} highlighted={suggestion.pending} />
    </Screen>
  );
}
