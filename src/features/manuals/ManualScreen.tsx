import type { ReactElement } from 'react';
import { manualsText, viewerText as text } from '@/i18n/manuals';
import { Card, Column, Empty, Text } from '@/ui';
import { NotFound } from '../shell/NotFound';
import { Screen } from '../shell/Screen';
import { PdfDownload } from './PdfDownload';
import { PdfViewer } from './PdfViewer';
import { useManual } from './useManual';

export function ManualScreen({ id }: { id: string }): ReactElement {
  const manual = useManual(id);
  if (!manual) return <NotFound what={manualsText.noun} />;
  return (
    <Screen title={manual.fileName} scroll={manual.state === 'note'}>
      {manual.state === 'note' && (
        <Column tabIndex={0}>
          <Card>
            <Text selectable>{manual.noteText}</Text>
          </Card>
        </Column>
      )}
      {manual.state === 'here' && <PdfViewer key={id} title={manual.fileName} path={manual.path} />}
      {manual.state === 'onServer' && <PdfDownload id={id} />}
      {manual.state === 'notUploaded' && (
        <Empty
          icon="cloud-clock-outline"
          tone="amber"
          title={text.downloadWhenOnline}
          message={text.notUploaded}
        />
      )}
    </Screen>
  );
}
