import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { describeFailure } from '@/i18n/common';
import { importText, resultText } from '@/i18n/sheets';
import { Column, Empty, List, SectionHeading, Text, useConfirm } from '@/ui';
import { Screen } from '../shell/Screen';
import { ProblemRow } from './planRows';
import type { Finished } from './useImport';

interface Props {
  finished: Finished;
  onChoose(): void;
  onUndo(): void;
}

export function ImportOutcome({ finished, onChoose, onUndo }: Props): ReactElement {
  const router = useRouter();
  const confirm = useConfirm();
  const { fileName, written, problems, failure } = finished;
  const updated = written.filter(({ before }) => before).length;
  const summary = resultText.summary(fileName, written.length - updated, updated);
  const undo = async (): Promise<void> => {
    if (await confirm(resultText.undoQuestion)) onUndo();
  };

  const header = (
    <Column gap="sm">
      <Empty
        icon={failure ? 'alert-circle-outline' : 'check'}
        tone={failure ? 'red' : 'green'}
        title={failure ? resultText.stopped : resultText.title}
        message={failure ? `${describeFailure(failure)} ${summary}` : summary}
        actions={[
          { label: resultText.viewItems, onPress: () => router.dismissTo('/items') },
          { label: resultText.another, onPress: onChoose },
          { label: resultText.undo, onPress: undo, danger: true, disabled: written.length === 0 },
        ]}
      />
      {problems.length > 0 && (
        <>
          <SectionHeading title={resultText.leftOut(problems.length)} />
          <Text variant="meta">{importText.problemsHint}</Text>
        </>
      )}
    </Column>
  );
  return (
    <Screen title={importText.title} scroll={false}>
      <List
        header={header}
        data={problems}
        keyOf={({ row }) => String(row)}
        renderRow={(problem) => <ProblemRow problem={problem} />}
      />
    </Screen>
  );
}
