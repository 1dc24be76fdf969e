import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { settingsOf } from '@/core/catalogue/organisation';
import { formatInstant } from '@/core/dates';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { useStoreSelector, useWorkspace } from '@/hooks/useWorkspace';
import { photoText } from '@/i18n/photos';
import { receiptText as text } from '@/i18n/receipts';
import type { ShrunkPhoto } from '@/services/photos/photos';
import { selectReceipts, type Receipt } from '@/store/media/receipts';
import { Button, Empty, Group, Notice, Row, type IconName, type Tone } from '@/ui';
import { PhotoCapture } from '../photos/PhotoCapture';
import { usePhotoQueue } from '../photos/usePhotoQueue';
import { Screen } from '../shell/Screen';

/** Small print on a long receipt needs more pixels than an item's photo. */
const RECEIPT_EDGE = 3200;

const looks: Record<Receipt['state'], { icon: IconName; tone: Tone }> = {
  offline: { icon: 'cloud-clock-outline', tone: 'amber' },
  reading: { icon: 'text-recognition', tone: 'accent' },
  delayed: { icon: 'timer-sand', tone: 'amber' },
  failed: { icon: 'alert-circle-outline', tone: 'red' },
  ready: { icon: 'check', tone: 'green' },
};

export function ReceiptsScreen(): ReactElement {
  const router = useRouter();
  const { jobs } = useWorkspace();
  const receipts = useStoreSelector(selectReceipts);
  const timeZone = useCatalogueValue((db) => settingsOf(db).timeZone);
  const [capturing, setCapturing] = useState(false);
  const [unkept, setUnkept] = useState(false);

  async function queue(photo: ShrunkPhoto): Promise<void> {
    const queued = await jobs.queueReceipt(photo);
    setUnkept(!queued.ok);
    setCapturing(false);
    if (queued.ok) router.push(`/receipt/${queued.value}`);
  }

  const library = usePhotoQueue(queue, RECEIPT_EDGE);
  const failure = unkept ? 'cannotStore' : library.failure;

  return (
    <Screen
      title={text.title}
      footer={
        <>
          <Button
            icon="camera-outline"
            label={text.photograph}
            onPress={() => setCapturing(true)}
          />
          <Button
            variant="secondary"
            icon="image-outline"
            label={text.choose}
            busy={library.waiting > 0}
            onPress={() => library.addFromLibrary(1)}
          />
        </>
      }
    >
      {failure && <Notice tone="red" message={photoText.failures[failure]} />}
      {receipts.length === 0 ? (
        <Empty icon="receipt-text-outline" {...text.intro} />
      ) : (
        <Group title={text.waiting} note={text.intro.message}>
          {receipts.map(({ id, state, createdAt }) => (
            <Row
              key={id}
              {...looks[state]}
              title={text.states[state]}
              meta={text.taken(formatInstant(createdAt, timeZone))}
              onPress={() => router.push(`/receipt/${id}`)}
            />
          ))}
        </Group>
      )}
      {capturing && (
        <PhotoCapture
          title={text.photograph}
          longEdge={RECEIPT_EDGE}
          onPhoto={queue}
          onClose={() => setCapturing(false)}
        />
      )}
    </Screen>
  );
}
