import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { getLive } from '@/core/data/catalogue';
import type { Container } from '@/core/records/registry';
import { addContainer, updateContainer } from '@/core/storage/containers';
import { containerKinds } from '@/core/storage/hierarchy';
import { PhotoField } from '@/features/photos/PhotoField';
import { placeHref } from '@/features/places/links';
import { PlaceField } from '@/features/places/PlaceField';
import { describePlaceFailure, kindOptions } from '@/features/places/wording';
import { CodeField } from '@/features/scan/CodeField';
import { NotFound } from '@/features/shell/NotFound';
import { Screen } from '@/features/shell/Screen';
import { useGoBack } from '@/features/shell/useGoBack';
import { useLeaveGuard } from '@/features/shell/useLeaveGuard';
import { useRun, useWorkspace } from '@/hooks/useWorkspace';
import { common } from '@/i18n/common';
import { placeFormText, placeKinds } from '@/i18n/places';
import { containerText as text } from '@/i18n/storage';
import { Button, ChoiceField, TextField, useForm, useToast } from '@/ui';

const fieldAtFault: Partial<Record<string, 'name' | 'locationId' | 'qrCode'>> = {
  nameMissing: 'name',
  nameTooLong: 'name',
  placeGone: 'locationId',
  duplicateCode: 'qrCode',
  codeTooLong: 'qrCode',
};

export function EditContainerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { device } = useWorkspace();
  // Held as it was on opening, so that only the fields changed here are written.
  const [base] = useState(() => getLive(device.data().db, 'container', id));
  return base ? <ContainerEditor base={base} /> : <NotFound what="container" back="/storage" />;
}

/** Makes a container or, with `base`, edits one. */
export function ContainerEditor({ base }: { base?: Container }): ReactElement {
  const router = useRouter();
  const run = useRun();
  const toast = useToast();
  const back = base ? placeHref(base) : '/storage';
  const goBack = useGoBack(back);
  const form = useForm({
    name: base?.name ?? '',
    kind: base?.kind ?? 'box',
    locationId: base?.locationId ?? null,
    photoIds: base?.photoIds ?? [],
    qrCode: base?.qrCode ?? '',
  });
  const [preparingPhotos, setPreparingPhotos] = useState(false);
  const release = useLeaveGuard(form.dirty || preparingPhotos);
  const { kind, locationId, qrCode } = form.values;

  function save(): void {
    const draft = { ...form.values, qrCode: qrCode || null };
    const saved = base ? run(updateContainer, { ...draft, base }) : run(addContainer, draft);
    if (!saved.ok) {
      const field = fieldAtFault[saved.failure.kind];
      const message = describePlaceFailure(saved.failure);
      return field ? form.setError(field, message) : toast(message, { error: true });
    }
    release();
    if (base) goBack();
    else router.replace(placeHref(saved.value));
  }

  return (
    <Screen
      title={base ? text.editTitle : text.newTitle}
      back={back}
      footer={<Button label={common.save} busy={preparingPhotos} onPress={save} />}
    >
      <TextField
        {...form.field('name')}
        label={placeFormText.name}
        placeholder={placeFormText.example(placeKinds[kind].example)}
        autoFocus={!base}
      />
      <ChoiceField
        {...form.field('kind')}
        label={placeFormText.kind}
        hint={text.kindHints[kind]}
        options={kindOptions(containerKinds)}
      />
      <PlaceField
        label={text.location}
        placing={kind}
        value={{ locationId, containerId: null }}
        error={form.field('locationId').error}
        onChange={(placement) => form.set({ locationId: placement.locationId })}
      />
      <PhotoField
        {...form.field('photoIds')}
        label={text.photos}
        onBusyChange={setPreparingPhotos}
      />
      <CodeField {...form.field('qrCode')} type="container" />
    </Screen>
  );
}
