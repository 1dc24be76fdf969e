import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { getLive } from '@/core/data/catalogue';
import { setTutorialDeleted, stepsOf } from '@/core/guides/tutorials';
import { toggled } from '@/core/toggled';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useRun } from '@/hooks/useWorkspace';
import { common, describeFailure } from '@/i18n/common';
import { playerText as text, tutorialsText } from '@/i18n/tutorials';
import { Button, Card, Column, Inline, Notice, ProgressBar, Scroll, Text, useToast } from '@/ui';
import { ManualList } from '../manuals/ManualList';
import { PhotoView } from '../photos/PhotoView';
import { NotFound } from '../shell/NotFound';
import { Screen } from '../shell/Screen';
import { useGoBack } from '../shell/useGoBack';
import { RefusalNotice } from '../sync/RefusalNotice';
import { Checklist } from './Checklist';

export function TutorialPlayer({ id }: { id: string }): ReactElement {
  const router = useRouter();
  const run = useRun();
  const toast = useToast();
  const goBack = useGoBack('/tutorials');
  const tutorial = getLive(useCatalogue(), 'tutorial', id);
  const [reached, setReached] = useState(0);
  // Ticks belong to one build, so they are neither kept nor shared.
  const [ticked, setTicked] = useState<string[]>([]);
  if (!tutorial) return <NotFound what={tutorialsText.noun} back="/tutorials" />;

  const steps = stepsOf(tutorial);
  const index = Math.min(reached, steps.length - 1);
  const step = steps[index];
  const position = text.position(index + 1, steps.length);
  const onward =
    index + 1 < steps.length
      ? { label: text.next, onPress: () => setReached(index + 1) }
      : { label: text.finish, onPress: goBack };

  function remove(): void {
    const removed = run(setTutorialDeleted, { id, deleted: true });
    if (!removed.ok) return toast(describeFailure(removed.failure), { error: true });
    toast(text.deleted, { undo: () => run(setTutorialDeleted, { id, deleted: false }) });
    goBack();
  }

  return (
    <Screen
      title={tutorial.title}
      back="/tutorials"
      scroll={false}
      menu={[
        {
          label: common.edit,
          icon: 'pencil-outline',
          onPress: () => router.push(`/tutorial/${id}/edit`),
        },
        { label: text.delete, icon: 'trash-can-outline', danger: true, onPress: remove },
      ]}
      toolbar={
        step && (
          <Column gap="sm">
            <Text variant="heading" role="heading" aria-level={2} aria-live="polite">
              {position}
            </Text>
            <ProgressBar label={text.progress} value={(index + 1) / steps.length} />
          </Column>
        )
      }
      footer={
        <Inline>
          <Button
            grow
            variant="secondary"
            label={text.previous}
            disabled={index <= 0}
            onPress={() => setReached(index - 1)}
          />
          <Button grow {...onward} />
        </Inline>
      }
    >
      <Scroll key={step?.id}>
        <RefusalNotice recordId={id} />
        {!step && <Notice message={text.noSteps} />}
        {step?.photoId ? <PhotoView photoIds={[step.photoId]} label={position} /> : null}
        {step?.text ? (
          <Card>
            <Text selectable>{step.text}</Text>
          </Card>
        ) : null}
        <Checklist
          itemIds={tutorial.requiredItemIds}
          ticked={ticked}
          onToggle={(itemId) => setTicked(toggled(ticked, itemId))}
        />
        <ManualList manualIds={tutorial.manualIds} />
      </Scroll>
    </Screen>
  );
}
