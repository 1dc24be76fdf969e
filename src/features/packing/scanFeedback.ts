import type { CommonFailure } from '@/core/data/transaction';
import type { PackedScan, PackScanFailure } from '@/core/packing/scan';
import type { Result } from '@/core/result';
import type { ScanFeedback } from '@/features/scan/ScanSurface';
import { describeFailure } from '@/i18n/common';
import { packingScanText as text } from '@/i18n/packing';

type Failure = PackScanFailure | CommonFailure;

function describe(failure: Failure): string {
  switch (failure.kind) {
    case 'isLocation':
    case 'nothingInside':
      return text[failure.kind](failure.name);
    default:
      return describeFailure(failure);
  }
}

export function scanFeedback(scan: Result<PackedScan, Failure>): ScanFeedback {
  if (!scan.ok) return { tone: 'red', message: describe(scan.failure) };
  const { name, tickedIds, addedIds } = scan.value;
  if (tickedIds.length === 0) return { tone: 'amber', message: text.alreadyPacked(name) };
  if (addedIds.length > 0)
    return { tone: 'amber', message: text.packedAndAdded(name, addedIds.length) };
  return { tone: 'green', message: text.packed(name) };
}
