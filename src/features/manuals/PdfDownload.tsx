import { useEffect, useState, type ReactElement } from 'react';
import { useStoreSelector, useWorkspace } from '@/hooks/useWorkspace';
import { common } from '@/i18n/common';
import { viewerText as text } from '@/i18n/manuals';
import { Empty, Loading } from '@/ui';

/** Stands in for a PDF until it is here. It tries at once, and again when the server is back. */
export function PdfDownload({ id }: { id: string }): ReactElement {
  const { downloads } = useWorkspace();
  const link = useStoreSelector(({ status }) => status.link);
  const [retries, setRetries] = useState(0);
  const [failedAt, setFailedAt] = useState<number>();

  useEffect(() => {
    void downloads.fetch(id, 'full').then((here) => here || setFailedAt(retries));
  }, [downloads, id, link, retries]);

  const hopeless = link === 'offline' && retries === 0;
  if (failedAt !== retries && !hopeless) return <Loading label={text.downloading} />;
  return (
    <Empty
      icon="cloud-download-outline"
      tone="amber"
      title={text.downloadWhenOnline}
      message={text.noCopy}
      actions={[{ label: common.retry, onPress: () => setRetries(retries + 1) }]}
    />
  );
}
