import type { ReactElement } from 'react';
import { settingsOf } from '@/core/catalogue/organisation';
import { formatInstant } from '@/core/dates';
import { useSyncLight } from '@/features/shell/SyncIndicator';
import { useAccount } from '@/hooks/useAccount';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { useStoreSelector } from '@/hooks/useWorkspace';
import { formatCount } from '@/i18n/common';
import { syncText as text } from '@/i18n/sync';
import { selectUploads } from '@/store/selectors';
import { Fact, Group, Row } from '@/ui';

export function SyncSummary(): ReactElement {
  const { state: account } = useAccount();
  const { light, icon } = useSyncLight();
  const link = useStoreSelector((state) => state.status.link);
  const lastSyncAt = useStoreSelector((state) => state.data.meta.lastSyncAt);
  const changes = useStoreSelector((state) => state.data.queue.size);
  const uploads = useStoreSelector(selectUploads);
  const timeZone = useCatalogueValue((db) => settingsOf(db).timeZone);
  return (
    <Group>
      <Row icon={icon} tone={light} {...text.state[light === 'amber' ? link : light]} />
      <Fact
        label={text.lastSync}
        value={lastSyncAt === null ? text.never : formatInstant(lastSyncAt, timeZone)}
      />
      <Fact label={text.changesWaiting} value={formatCount(changes)} />
      <Fact
        label={text.filesWaiting}
        value={formatCount(uploads.pending.length + uploads.failed.length)}
      />
      {account.phase === 'active' && <Fact label={text.server} value={account.serverUrl} />}
    </Group>
  );
}
