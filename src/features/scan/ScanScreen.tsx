import { Redirect, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { cleanCode } from '@/core/catalogue/codeKey';
import { findByCode, nameOf, type Coded } from '@/core/catalogue/codes';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { useWorkspace } from '@/hooks/useWorkspace';
import { putAwayText, scanText as text } from '@/i18n/scan';
import { Button, useToast } from '@/ui';
import { Screen } from '../shell/Screen';
import { codedHref } from './codedHref';
import { ScanSurface, type ScanFeedback } from './ScanSurface';
import { UnknownCodeSheet } from './UnknownCodeSheet';

/** Opens whatever a code names. `linked` is a code that came in an app link. */
export function ScanScreen({ linked = '' }: { linked?: string }): ReactElement {
  const router = useRouter();
  const toast = useToast();
  const { device } = useWorkspace();
  const find = (code: string): Coded | undefined => findByCode(device.data().db, code);
  const [unknown, setUnknown] = useState(cleanCode(linked));
  // A link often starts the app, whose first sync may yet bring what it names.
  const awaited = unknown === cleanCode(linked) && unknown;
  const linkedRecord = useCatalogueValue((db) => awaited && findByCode(db, awaited));
  if (linkedRecord) return <Redirect href={codedHref(linkedRecord)} />;

  // Every screen has a scan button, so scanners would otherwise pile up behind each other.
  const open = (record: Coded): void => router.replace(codedHref(record));

  function lookUp(code: string): ScanFeedback['tone'] {
    const record = find(code);
    if (record) open(record);
    else setUnknown(code);
    return record ? 'green' : 'red';
  }

  function announce(record: Coded): void {
    const action = { label: text.open, onPress: () => router.push(codedHref(record)) };
    toast(text.assigned(nameOf(record)), { action });
  }

  return (
    <Screen
      title={text.title}
      scroll={false}
      onScan={null}
      footer={
        <Button
          variant="secondary"
          icon="archive-arrow-down-outline"
          label={putAwayText.title}
          onPress={() => router.replace('/put-away')}
        />
      }
    >
      <ScanSurface hint={text.hint} paused={!!unknown} onCode={lookUp} />
      {unknown ? (
        <UnknownCodeSheet
          code={unknown}
          onMatch={open}
          onAssigned={announce}
          onClose={() => setUnknown('')}
        />
      ) : null}
    </Screen>
  );
}
