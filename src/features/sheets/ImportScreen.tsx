import type { ReactElement } from 'react';
import { blankReport } from '@/core/sheets/itemReport';
import { importText, resultText } from '@/i18n/sheets';
import { Card, Column, Empty, Loading, ProgressBar, Text } from '@/ui';
import { Screen } from '../shell/Screen';
import { ImportOutcome } from './ImportOutcome';
import { ImportReview } from './ImportReview';
import { useImport } from './useImport';
import { useShareReport } from './useShareReport';

export function ImportScreen(): ReactElement {
  const { stage, choose, confirm, undo } = useImport();
  const { busy, share } = useShareReport();

  if (stage.kind === 'review') {
    return (
      <ImportReview
        {...stage}
        onChoose={choose}
        onConfirm={(plan) => confirm(stage.fileName, plan)}
      />
    );
  }
  if (stage.kind === 'finished') {
    return <ImportOutcome {...stage} onChoose={choose} onUndo={() => undo(stage.finished)} />;
  }

  const actions = [
    {
      label: stage.kind === 'start' ? importText.choose : importText.chooseAnother,
      onPress: choose,
    },
    { label: importText.template, disabled: busy, onPress: () => share(blankReport, 'xlsx') },
  ];
  return (
    <Screen title={importText.title}>
      {stage.kind === 'start' && (
        <Empty
          icon="table-arrow-down"
          title={importText.startTitle}
          message={importText.startMessage}
          actions={actions}
        />
      )}
      {stage.kind === 'reading' && <Loading label={importText.reading} />}
      {stage.kind === 'unreadable' && (
        <Empty
          icon="file-alert-outline"
          tone="red"
          title={importText.cannotRead(stage.fileName)}
          message={stage.message}
          actions={actions}
        />
      )}
      {(stage.kind === 'importing' || stage.kind === 'undoing') && (
        <Card>
          <Column gap="md">
            <Text variant="heading">{importText[stage.kind]}</Text>
            <ProgressBar label={importText[stage.kind]} value={stage.done / stage.total} />
            <Text variant="meta" tabular>
              {importText.progress(stage.done, stage.total)}
            </Text>
          </Column>
        </Card>
      )}
      {stage.kind === 'undone' && (
        <Empty
          icon="undo-variant"
          title={resultText.undone}
          message={resultText.undoneMessage(stage.undone)}
          actions={actions}
        />
      )}
    </Screen>
  );
}
