import { createSelector } from '@reduxjs/toolkit';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { rowsOf } from '@/core/data/table';
import type { Change } from '@/core/sync/change';
import { Screen } from '@/features/shell/Screen';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useStoreSelector, useWorkspace } from '@/hooks/useWorkspace';
import { syncText as text } from '@/i18n/sync';
import { selectRefusals, selectUploads } from '@/store/selectors';
import type { PendingJob, Refusal, RootState } from '@/store/state';
import { Button, List, Row, SectionHeading } from '@/ui';
import { describeChange } from './describeChange';
import { FailedUpload } from './FailedUpload';
import { RefusedChange } from './RefusalNotice';
import { subjectOf } from './subjectOf';
import { SyncSummary } from './SyncSummary';

type Line = { id: string } & (
  | { kind: 'heading' | 'upload' }
  | { kind: 'failedUpload'; job: PendingJob }
  | { kind: 'refusal'; refusal: Refusal }
  | { kind: 'change'; change: Change }
);

const section = (title: string, lines: Line[]): Line[] =>
  lines.length > 0 ? [{ kind: 'heading', id: title }, ...lines] : [];

const selectLines = createSelector(
  [selectRefusals, selectUploads, (state: RootState) => state.data.queue],
  (refusals, { pending, failed }, queue) => [
    ...section(text.needsAttention, [
      ...refusals.map((refusal): Line => ({ kind: 'refusal', id: refusal.id, refusal })),
      ...failed.map((job): Line => ({ kind: 'failedUpload', id: job.id, job })),
    ]),
    ...section(text.waiting, [
      ...pending.map(({ id }): Line => ({ kind: 'upload', id })),
      ...rowsOf(queue).map((change): Line => ({ kind: 'change', id: change.changeId, change })),
    ]),
  ],
);

export function SyncScreen(): ReactElement {
  const router = useRouter();
  const db = useCatalogue();
  const { syncNow } = useWorkspace();
  const lines = useStoreSelector(selectLines);
  const [syncing, setSyncing] = useState(false);

  async function sync(): Promise<void> {
    setSyncing(true);
    await syncNow();
    setSyncing(false);
  }

  function renderLine(line: Line): ReactElement {
    const fileName = (): string => subjectOf(db, { type: 'attachment', id: line.id }).name;
    switch (line.kind) {
      case 'heading':
        return <SectionHeading title={line.id} />;
      case 'refusal':
        return <RefusedChange refusal={line.refusal} />;
      case 'failedUpload':
        return <FailedUpload job={line.job} name={fileName()} />;
      case 'upload':
        return <Row icon="cloud-upload-outline" title={fileName()} meta={text.fileWaits} />;
      case 'change': {
        const { name, href } = subjectOf(db, line.change);
        return (
          <Row
            icon="clock-outline"
            title={name}
            meta={describeChange(line.change)}
            onPress={href ? () => router.push(href) : undefined}
          />
        );
      }
    }
  }

  return (
    <Screen
      title={text.title}
      back="/more"
      scroll={false}
      footer={<Button label={text.syncNow} icon="sync" busy={syncing} onPress={sync} />}
    >
      <List
        data={lines}
        keyOf={({ kind, id }) => `${kind} ${id}`}
        getItemType={({ kind }) => kind}
        extraData={db}
        header={<SyncSummary />}
        renderRow={renderLine}
      />
    </Screen>
  );
}
