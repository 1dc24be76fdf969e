import { useState, type ReactElement } from 'react';
import { getLive } from '@/core/data/catalogue';
import { blankStep, saveTutorial, stepsOf } from '@/core/guides/tutorials';
import { limits } from '@/core/limits';
import * as field from '@/core/records/fields';
import { useWorkspace } from '@/hooks/useWorkspace';
import { common, describeFailure } from '@/i18n/common';
import { tutorialEditorText as text, tutorialsText } from '@/i18n/tutorials';
import { Button, rules, TextField, useForm, useToast } from '@/ui';
import { ManualsField } from '../manuals/ManualsField';
import { NotFound } from '../shell/NotFound';
import { Screen } from '../shell/Screen';
import { useGoBack } from '../shell/useGoBack';
import { useLeaveGuard } from '../shell/useLeaveGuard';
import { RequiredItemsField } from './RequiredItemsField';
import { StepsField } from './StepsField';

const tutorialRules = {
  title: rules.schema(field.name),
  requiredItemIds: rules.schema(
    field.ids(limits.linksPerRecord),
    text.tooManyItems(limits.linksPerRecord),
  ),
};

/** Writes a new tutorial when there is no `id`. */
export function TutorialEditor({ id }: { id?: string }): ReactElement {
  const { device } = useWorkspace();
  const toast = useToast();
  const goBack = useGoBack('/tutorials');
  const [base] = useState(() => getLive(device.data().db, 'tutorial', id));
  const form = useForm(
    () => ({
      title: base?.title ?? '',
      steps: base?.steps.length ? stepsOf(base) : [blankStep(device.newId())],
      requiredItemIds: base?.requiredItemIds ?? [],
      manualIds: base?.manualIds ?? [],
    }),
    tutorialRules,
  );
  const [preparingPhoto, setPreparingPhoto] = useState(false);
  const release = useLeaveGuard(form.dirty);
  if (id && !base) return <NotFound what={tutorialsText.noun} back="/tutorials" />;

  function save(): void {
    const fields = form.validate();
    if (!fields) return;
    const saved = device.run(saveTutorial, { fields, base });
    if (saved.ok) {
      release();
      toast(text.saved);
      goBack();
    } else if (saved.failure.kind === 'noSteps') form.setError('steps', text.noSteps);
    else toast(describeFailure(saved.failure), { error: true });
  }

  return (
    <Screen
      title={base ? text.edit : tutorialsText.add}
      back="/tutorials"
      footer={<Button label={common.save} busy={preparingPhoto} onPress={save} />}
    >
      <TextField label={text.name} placeholder={text.nameExample} {...form.field('title')} />
      <StepsField {...form.field('steps')} onBusyChange={setPreparingPhoto} />
      <RequiredItemsField {...form.field('requiredItemIds')} />
      <ManualsField linkable {...form.field('manualIds')} />
    </Screen>
  );
}
