import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { listLive, type Catalogue } from '@/core/data/catalogue';
import { stillOutByItem } from '@/core/lending/stillOut';
import type { FileFormat } from '@/core/sheets/files';
import { itemReport } from '@/core/sheets/itemReport';
import { sessionReport, stillOutReport } from '@/core/sheets/lendingReports';
import { useCatalogue } from '@/hooks/useCatalogue';
import { exportText } from '@/i18n/sheets';
import { Button, ChoiceField, Group, Icon, Row } from '@/ui';
import { Screen } from '../shell/Screen';
import { useShareReport } from './useShareReport';

const EXPORTS = [
  {
    ...exportText.reports.items,
    icon: 'cube-outline',
    report: itemReport,
    rowsIn: (db: Catalogue) => listLive(db, 'item'),
  },
  {
    ...exportText.reports.sessions,
    icon: 'receipt-text-outline',
    report: sessionReport,
    rowsIn: (db: Catalogue) => listLive(db, 'borrowSession'),
  },
  {
    ...exportText.reports.stillOut,
    icon: 'truck-outline',
    report: stillOutReport,
    rowsIn: (db: Catalogue) => stillOutByItem(db).flatMap(({ holdings }) => holdings),
  },
] as const;

const FORMATS = (['xlsx', 'csv'] as const).map((value) => ({
  value,
  label: exportText.formats[value],
}));

export function ExportScreen(): ReactElement {
  const [chosen, setChosen] = useState<(typeof EXPORTS)[number]>(EXPORTS[0]);
  const [format, setFormat] = useState<FileFormat>('xlsx');
  const count = chosen.rowsIn(useCatalogue()).length;
  const { busy, share } = useShareReport();
  const footer = (
    <Button
      label={exportText.confirm(count)}
      icon="export-variant"
      disabled={count === 0}
      busy={busy}
      grow
      onPress={() => share(chosen.report, format)}
    />
  );
  return (
    <Screen title={exportText.title} footer={footer}>
      <View role="radiogroup" aria-label={exportText.what}>
        <Group title={exportText.what} note={exportText.contents}>
          {EXPORTS.map((one) => (
            <Row
              key={one.title}
              title={one.title}
              meta={one.meta}
              icon={one.icon}
              tone={one === chosen ? 'accent' : 'neutral'}
              role="radio"
              aria-checked={one === chosen}
              onPress={() => setChosen(one)}
              trailing={
                one === chosen ? (
                  <Icon name="radiobox-marked" color="accent" />
                ) : (
                  <Icon name="radiobox-blank" color="control" />
                )
              }
            />
          ))}
        </Group>
      </View>
      <ChoiceField
        label={exportText.format}
        hint={exportText.formatHints[format]}
        options={FORMATS}
        value={format}
        onChange={setFormat}
      />
    </Screen>
  );
}
