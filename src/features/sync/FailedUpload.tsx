import type { ReactElement } from 'react';
import { useWorkspace } from '@/hooks/useWorkspace';
import { common } from '@/i18n/common';
import { uploadText as text } from '@/i18n/sync';
import type { PendingJob } from '@/store/state';
import { Notice, useConfirm } from '@/ui';

export function FailedUpload({ job, name }: { job: PendingJob; name: string }): ReactElement {
  const { jobs } = useWorkspace();
  const confirm = useConfirm();

  async function abandon(): Promise<void> {
    if (await confirm(text.abandon)) jobs.abandonUpload(job.id);
  }

  return (
    <Notice
      tone="red"
      title={name}
      message={text.reason(job.lastError)}
      actions={[
        { label: common.retryUpload, icon: 'refresh', onPress: () => jobs.retry(job.id) },
        { label: text.abandon.confirmLabel, onPress: abandon },
      ]}
    />
  );
}
