import { useState, type ReactElement } from 'react';
import { countsFor } from '@/core/lending/lines';
import { sumOf } from '@/core/lending/lists';
import { returnStates, splitOf, takeBack } from '@/core/lending/takeBack';
import * as field from '@/core/records/fields';
import { PhotoField } from '@/features/photos/PhotoField';
import { useRun } from '@/hooks/useWorkspace';
import { returnText as text } from '@/i18n/lendingScan';
import {
  Button,
  Column,
  CountField,
  Inline,
  rules,
  Text,
  TextField,
  useForm,
  useLargeText,
  type Rule,
} from '@/ui';
import { explain } from '../failures';
import { useSession } from '../SessionScope';
import { FormSheet } from './FormSheet';
import type { MoveSheetProps } from './LendSheet';
import { countSoFar } from './typed';

const HARMS = ['damaged', 'broken', 'missing'] as const;

const count: Rule<string, number> = (typed) => rules.count(typed.trim() || '0');

export function ReturnSheet({ item, replaces = [], onMoved }: MoveSheetProps): ReactElement {
  const { db, sessionId, closeSheet } = useSession();
  const run = useRun();
  const out = countsFor(db, sessionId, item.id).stillOut + sumOf(replaces, ({ qty }) => qty);
  const split = replaces.length > 0 ? splitOf(replaces) : { ...splitOf([]), ok: out };
  const form = useForm(
    {
      ok: String(split.ok),
      damaged: String(split.damaged || ''),
      broken: String(split.broken || ''),
      missing: String(split.missing || ''),
      note: replaces.map(({ note }) => note).join(''),
      photoIds: replaces.flatMap(({ photoId }) => photoId ?? []),
    },
    { ok: count, damaged: count, broken: count, missing: count, note: rules.schema(field.notes) },
  );
  const [okTyped, setOkTyped] = useState(false);
  const [wantsEvidence, setWantsEvidence] = useState(false);
  const [busy, setBusy] = useState(false);
  const stacked = useLargeText();
  const Harms = stacked ? Column : Inline;
  const harmed = sumOf(HARMS, (state) => countSoFar(form.values[state]));
  const left = out - countSoFar(form.values.ok) - harmed;
  const hasEvidence = busy || form.values.note !== '' || form.values.photoIds.length > 0;

  /** Until OK is typed, harmed units come out of it, so "12 back, 1 of them broken" is one entry. */
  function setHarm(state: (typeof HARMS)[number], typed: string): void {
    const others = harmed - countSoFar(form.values[state]);
    const total = sumOf(returnStates, (each) => split[each]);
    const ok = okTyped ? form.values.ok : String(Math.max(0, total - others - countSoFar(typed)));
    form.set({ [state]: typed, ok });
  }

  function save(): void {
    const values = form.validate();
    if (!values || busy) return;
    const { note, photoIds, ...units } = values;
    const [photoId] = photoIds;
    const result = run(takeBack, { sessionId, itemId: item.id, units, note, photoId, replaces });
    if (!result.ok) return form.setError('ok', explain(result.failure));
    closeSheet();
    onMoved(result.value);
  }

  return (
    <FormSheet
      title={item.title}
      dirty={form.dirty}
      submit={{ label: text.confirm, onPress: save, busy }}
    >
      <CountField
        label={text.states.ok}
        hint={text.left(out, left)}
        autoFocus
        {...form.field('ok')}
        onChange={(ok) => {
          setOkTyped(true);
          form.set({ ok });
        }}
        onSubmit={save}
      />
      <Column gap="sm">
        <Harms align={stacked ? undefined : 'flex-start'}>
          {HARMS.map((state) => (
            <CountField
              key={state}
              label={text.states[state]}
              placeholder="0"
              grow={!stacked}
              {...form.field(state)}
              onChange={(typed) => setHarm(state, typed)}
              onSubmit={save}
            />
          ))}
        </Harms>
        {harmed > 0 && <Text variant="meta">{text.effect}</Text>}
      </Column>
      {harmed > 0 || hasEvidence || wantsEvidence ? (
        <>
          <TextField
            label={text.note}
            {...form.field('note')}
            onFocus={() => setWantsEvidence(true)}
          />
          <PhotoField
            label={text.photo}
            most={1}
            onBusyChange={setBusy}
            value={form.values.photoIds}
            onChange={(photoIds) => form.set({ photoIds })}
          />
        </>
      ) : (
        <Button
          label={text.addEvidence}
          icon="camera-plus-outline"
          variant="text"
          compact
          onPress={() => setWantsEvidence(true)}
        />
      )}
    </FormSheet>
  );
}
