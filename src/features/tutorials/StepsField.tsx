import { useState, type ReactElement } from 'react';
import { blankStep, isBlank, type Step } from '@/core/guides/tutorials';
import { limits } from '@/core/limits';
import { useWorkspace } from '@/hooks/useWorkspace';
import { common } from '@/i18n/common';
import { tutorialEditorText as text } from '@/i18n/tutorials';
import {
  Button,
  Card,
  Column,
  IconButton,
  Inline,
  TextField,
  useConfirm,
  type Binding,
} from '@/ui';
import { PhotoField } from '../photos/PhotoField';

export function StepsField({
  value: steps,
  onChange,
  error,
  focusRequest,
  onBusyChange,
}: Binding<Step[]> & { onBusyChange(busy: boolean): void }): ReactElement {
  const { device } = useWorkspace();
  const confirm = useConfirm();
  const [addedId, setAddedId] = useState<string>();
  const without = (step: Step): Step[] => steps.filter(({ id }) => id !== step.id);
  const replace = (step: Step): void =>
    onChange(steps.map((old) => (old.id === step.id ? step : old)));

  function add(): void {
    const step = blankStep(device.newId());
    setAddedId(step.id);
    onChange([...steps, step]);
  }

  function move(step: Step, to: number): void {
    const others = without(step);
    onChange([...others.slice(0, to), step, ...others.slice(to)]);
  }

  async function remove(step: Step, number: number): Promise<void> {
    const question = { title: text.removeStepQuestion(number), confirmLabel: common.remove };
    if (isBlank(step) || (await confirm({ ...question, danger: true }))) onChange(without(step));
  }

  return (
    <Column gap="md">
      {steps.map((step, index) => (
        <Card key={step.id}>
          <TextField
            multiline
            label={text.step(index + 1)}
            placeholder={text.stepPlaceholder}
            maxLength={limits.stepLength}
            autoFocus={step.id === addedId}
            value={step.text}
            onChange={(typed) => replace({ ...step, text: typed })}
            {...(index === 0 && error ? { error, focusRequest } : null)}
          />
          <PhotoField
            most={1}
            onBusyChange={onBusyChange}
            label={text.photo(index + 1)}
            value={step.photoId ? [step.photoId] : []}
            onChange={([photoId = null]) => replace({ ...step, photoId })}
          />
          {steps.length > 1 && (
            <Inline justify="flex-end">
              <IconButton
                icon="arrow-up"
                label={text.moveUp(index + 1)}
                disabled={index === 0}
                onPress={() => move(step, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                label={text.moveDown(index + 1)}
                disabled={index === steps.length - 1}
                onPress={() => move(step, index + 1)}
              />
              <IconButton
                danger
                icon="trash-can-outline"
                label={text.removeStep(index + 1)}
                onPress={() => remove(step, index + 1)}
              />
            </Inline>
          )}
        </Card>
      ))}
      {steps.length < limits.stepsPerTutorial && (
        <Button variant="secondary" icon="plus" label={text.addStep} onPress={add} />
      )}
    </Column>
  );
}
