import { useMemo, type ReactElement } from 'react';
import type { Entry } from '@/core/lending/entries';
import { timelineOf, type Deed } from '@/core/lending/timeline';
import { outlivesClosing, undoEntries } from '@/core/lending/undo';
import { createdAt, type Movement } from '@/core/records/registry';
import { PhotoView } from '@/features/photos/PhotoView';
import { Thumbnail } from '@/features/photos/Thumbnail';
import { historyText as text } from '@/i18n/lendingHistory';
import {
  IconButton,
  Inline,
  List,
  Row,
  Sheet,
  Text,
  Touchable,
  useConfirm,
  type IconName,
  type Tone,
} from '@/ui';
import { useSession } from '../SessionScope';
import { useLedger } from '../useLedger';
import { describeEntries, whoAndWhen } from './describe';

type Look = { icon: IconName; tone: Tone };

const UNDONE: Look = { icon: 'cancel', tone: 'neutral' };
const looks: Record<Movement['kind'] | Exclude<Entry['type'], 'movement'>, Look> = {
  lend: { icon: 'tray-arrow-up', tone: 'accent' },
  return: { icon: 'tray-arrow-down', tone: 'green' },
  damaged: { icon: 'alert-outline', tone: 'amber' },
  broken: { icon: 'image-broken-variant', tone: 'red' },
  missing: { icon: 'help-circle-outline', tone: 'red' },
  found: { icon: 'magnify', tone: 'green' },
  repaired: { icon: 'wrench-outline', tone: 'green' },
  extension: { icon: 'calendar-arrow-right', tone: 'neutral' },
  charge: { icon: 'receipt-text-outline', tone: 'neutral' },
  payment: { icon: 'cash', tone: 'neutral' },
};

export function HistoryView(): ReactElement {
  const { db, session, status } = useSession();
  const deeds = useMemo(() => timelineOf(db, session), [db, session]);
  const { createdBy, updatedBy, closedAt } = session;
  const opening = { createdBy, at: createdAt(session) };
  // A closed session takes no edits, so its last editor is the one who closed it.
  const closing = { createdBy: updatedBy ?? createdBy, at: closedAt ?? 0 };
  return (
    <List
      data={deeds}
      keyOf={({ entries }) => entries[0].id}
      renderRow={(deed) => <DeedRow {...deed} />}
      header={
        status === 'closed' && (
          <Row
            title={text.closed}
            meta={whoAndWhen(db, session, closing)}
            icon="check"
            tone="green"
          />
        )
      }
      footer={
        <Row title={text.created} meta={whoAndWhen(db, session, opening)} icon="flag-outline" />
      }
    />
  );
}

function DeedRow({ entries, undo }: Deed): ReactElement {
  const { db, session, status, openSheet, closeSheet } = useSession();
  const { attempt } = useLedger();
  const confirm = useConfirm();
  const { title, parts } = describeEntries(db, session, entries);
  // A split return ends with its worst part, which carries the note and the photo.
  const last = entries[entries.length - 1] ?? entries[0];
  const photoId = last.type === 'movement' && last.photoId;
  const canUndo = !undo && (status !== 'closed' || outlivesClosing(last));

  async function askToUndo(): Promise<void> {
    const question = { title: text.undoQuestion, message: text.undoMessage(title) };
    if (await confirm({ ...question, confirmLabel: text.undoConfirm }))
      attempt(undoEntries, { entries });
  }

  function showPhoto(id: string): void {
    openSheet(
      <Sheet title={title} onClose={closeSheet}>
        <PhotoView photoIds={[id]} label={title} />
      </Sheet>,
    );
  }

  return (
    <Row
      title={title}
      {...(undo ? UNDONE : looks[last.type === 'movement' ? last.kind : last.type])}
      controls={
        canUndo && (
          <IconButton icon="undo" color="quiet" label={text.undo(title)} onPress={askToUndo} />
        )
      }
    >
      {parts.length > 0 && (
        <Text variant="meta" color="ink">
          {parts.join('\n')}
        </Text>
      )}
      {last.note !== '' && <Text selectable>{text.note(last.note)}</Text>}
      {photoId && (
        <Inline>
          <Touchable label={text.photo} onPress={() => showPhoto(photoId)}>
            <Thumbnail photoId={photoId} />
          </Touchable>
        </Inline>
      )}
      <Text variant="meta">{whoAndWhen(db, session, last)}</Text>
      {undo && (
        <Text variant="metaStrong" color="amber">
          {text.undone(whoAndWhen(db, session, undo))}
        </Text>
      )}
    </Row>
  );
}
