import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { nameOf, type Coded } from '@/core/catalogue/codes';
import { settingsOf } from '@/core/catalogue/organisation';
import { findCoded, freshCodeFor, labelFor } from '@/core/labels/labels';
import { limits } from '@/core/limits';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { useWorkspace } from '@/hooks/useWorkspace';
import { labelText as text } from '@/i18n/labels';
import { codeText } from '@/i18n/scan';
import { Empty, Field, Group, Row, Stepper } from '@/ui';
import { codedHref } from '../scan/codedHref';
import { StickerSheet } from '../scan/StickerSheet';
import { useAssignCode } from '../scan/useAssignCode';
import { NotFound } from '../shell/NotFound';
import { Screen } from '../shell/Screen';
import { LabelCard } from './LabelCard';
import { PrintButtons } from './PrintButtons';
import { StockFields } from './StockFields';
import { useLabelStock } from './useLabelStock';

export function LabelScreen({ id }: { id: string }): ReactElement {
  const [record] = useCatalogueValue((db) => findCoded(db, [id]));
  return record ? <LabelOf record={record} /> : <NotFound what={text.what} />;
}

function LabelOf({ record }: { record: Coded }): ReactElement {
  const router = useRouter();
  const { device } = useWorkspace();
  const stock = useLabelStock();
  const assign = useAssignCode();
  const [copies, setCopies] = useState(1);
  const [scanning, setScanning] = useState(false);
  const { id, type, qrCode } = record;
  const name = nameOf(record);
  const label = useCatalogueValue((db) =>
    qrCode ? labelFor(db, record, qrCode, settingsOf(db).name) : null,
  );
  const mint = (): void =>
    void assign(record, freshCodeFor(device.data().db, record, device.newId));
  const scan = (): void => setScanning(true);

  return (
    <Screen
      title={text.title}
      subtitle={name}
      back={codedHref(record)}
      footer={label && <PrintButtons title={name} ids={Array(copies).fill(id)} stock={stock} />}
    >
      {label ? (
        <>
          <LabelCard label={label} asAppLink={stock.asAppLinks} />
          <Field label={text.copies}>
            <Stepper
              label={text.copies}
              value={copies}
              min={1}
              max={limits.labelsPerPrint}
              onChange={setCopies}
            />
          </Field>
          <StockFields stock={stock} count={copies} />
          <Group title={text.replace}>
            <Row icon="qrcode-plus" title={codeText.mint} meta={text.mintHelp} onPress={mint} />
            <Row icon="line-scan" title={codeText.scan} meta={text.scanHelp} onPress={scan} />
          </Group>
        </>
      ) : (
        <Empty
          icon="qrcode-plus"
          title={text.noCode}
          message={text.noCodeHelp}
          actions={[
            { label: codeText.mint, onPress: mint },
            { label: codeText.scan, onPress: scan },
          ]}
        />
      )}
      {type !== 'item' && (
        <Row
          icon="label-multiple-outline"
          title={text.withContents}
          onPress={() => router.push(`/labels?place=${id}`)}
        />
      )}
      {scanning && (
        <StickerSheet
          ownerId={id}
          onCode={(code) => assign(record, code)}
          onClose={() => setScanning(false)}
        />
      )}
    </Screen>
  );
}
