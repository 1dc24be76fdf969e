import { useState, type ReactElement } from 'react';
import { findByCode, type Coded } from '@/core/catalogue/codes';
import { setPacked, type PackingLine } from '@/core/packing/rows';
import { packScanned, undoPackedScan, type PackedScan } from '@/core/packing/scan';
import { offerToAssign } from '@/features/scan/offerToAssign';
import { ScanSurface, type ScanFeedback } from '@/features/scan/ScanSurface';
import { UnknownCodeSheet } from '@/features/scan/UnknownCodeSheet';
import { useFeedbackToast } from '@/features/scan/useFeedbackToast';
import { NotFound } from '@/features/shell/NotFound';
import { Screen } from '@/features/shell/Screen';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useRun } from '@/hooks/useWorkspace';
import { packingScanText as text, packingText } from '@/i18n/packing';
import { Button, List, Notice, SectionHeading } from '@/ui';
import { PackingLineRow } from './PackingLineRow';
import { PackingProgress } from './PackingProgress';
import { scanFeedback } from './scanFeedback';
import { usePackingList } from './usePackingList';

export function PackingScanScreen(): ReactElement {
  const run = useRun();
  const db = useCatalogue();
  const tell = useFeedbackToast();
  const { list, lines, progress } = usePackingList();
  const [scans, setScans] = useState<PackedScan[]>([]);
  const [unknown, setUnknown] = useState('');
  if (!list) return <NotFound what={packingText.noun} back="/packing" />;

  const listId = list.id;
  const toPack = lines.filter(({ row }) => !row.packed);
  const [lastScan, ...earlierScans] = scans;

  function pack(found: Coded): ScanFeedback {
    const scan = run(packScanned, { listId, found });
    if (scan.ok && scan.value.tickedIds.length > 0) setScans((all) => [scan.value, ...all]);
    return scanFeedback(scan);
  }

  const packChosen = (chosen: Coded): void => tell(pack(chosen));

  function onCode(code: string): ScanFeedback {
    const found = findByCode(db, code);
    return found ? pack(found) : offerToAssign(db, code, () => setUnknown(code));
  }

  /** A tapped row leaves this list, so it is undone as a scan is. */
  function tick({ row, item }: PackingLine): void {
    run(setPacked, { rowId: row.id, packed: true });
    setScans((all) => [{ name: item.title, tickedIds: [row.id], addedIds: [] }, ...all]);
  }

  function undo(scan: PackedScan): void {
    run(undoPackedScan, scan);
    setScans(earlierScans);
  }

  return (
    <Screen
      title={text.title}
      subtitle={list.name}
      back={`/packing/${listId}`}
      scroll={false}
      onScan={null}
    >
      <ScanSurface hint={text.hint} onCode={onCode} paused={!!unknown}>
        <List
          data={toPack}
          keyOf={({ row }) => row.id}
          renderRow={(line) => <PackingLineRow {...line} onTick={() => tick(line)} />}
          header={
            <>
              <PackingProgress {...progress} />
              {lastScan && (
                <Button
                  label={text.undo(lastScan.name)}
                  icon="undo"
                  variant="secondary"
                  compact
                  onPress={() => undo(lastScan)}
                />
              )}
              {toPack.length > 0 && <SectionHeading title={text.toPack} />}
            </>
          }
          empty={lines.length > 0 && <Notice tone="green" message={text.allPacked} />}
        />
      </ScanSurface>
      {unknown ? (
        <UnknownCodeSheet
          code={unknown}
          onMatch={packChosen}
          onAssigned={packChosen}
          onClose={() => setUnknown('')}
        />
      ) : null}
    </Screen>
  );
}
