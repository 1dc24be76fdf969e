import '@/services/files/encodings';
import { useState } from 'react';
import { fail } from '@/core/result';
import { mimeTypes, readSpreadsheet } from '@/core/sheets/files';
import type { Plan } from '@/core/sheets/plan';
import {
  carryOutImport,
  undoImport,
  type Imported,
  type Runner,
  type Undone,
} from '@/core/sheets/run';
import type { Table } from '@/core/sheets/table';
import { useWorkspace } from '@/hooks/useWorkspace';
import { describeFailure } from '@/i18n/common';
import { describeFileFailure } from '@/i18n/sheetProblems';
import { pickDocument } from '@/services/documents/pickDocument';
import type { Device } from '@/store/device';
import { useToast } from '@/ui';
import { nextFrame } from './nextFrame';

export type Finished = Imported & { fileName: string };

type Stage =
  | { kind: 'start' | 'reading' }
  | { kind: 'unreadable'; fileName: string; message: string }
  | { kind: 'review'; fileName: string; tables: [Table, ...Table[]] }
  | { kind: 'importing' | 'undoing'; done: number; total: number }
  | { kind: 'finished'; finished: Finished }
  | { kind: 'undone'; undone: Undone };

// Android and Windows give a CSV file any of these types.
const PICKABLE = [
  ...Object.values(mimeTypes),
  'text/tab-separated-values',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

/** Outlives the screen, so that people can look through their items and come back to undo. */
const lastImports = new WeakMap<Device, Finished>();

interface Import {
  stage: Stage;
  choose(): Promise<void>;
  confirm(fileName: string, plan: Plan): Promise<void>;
  undo(finished: Finished): Promise<void>;
}

export function useImport(): Import {
  const { device } = useWorkspace();
  const toast = useToast();
  const [stage, setStage] = useState((): Stage => {
    const finished = lastImports.get(device);
    return finished ? { kind: 'finished', finished } : { kind: 'start' };
  });

  const runner = (kind: 'importing' | 'undoing'): Runner => ({
    run: device.run,
    async onProgress(done, total) {
      setStage({ kind, done, total });
      await (done < total ? nextFrame() : device.saved());
    },
  });

  return {
    stage,
    async choose() {
      const file = await pickDocument(PICKABLE).catch(() => {
        toast(describeFileFailure({ kind: 'unreadable' }), { error: true });
      });
      if (!file) return;
      setStage({ kind: 'reading' });
      await nextFrame();
      const { fileName } = file;
      const read = await readSpreadsheet(file).catch(() => fail({ kind: 'unreadable' }));
      setStage(
        read.ok
          ? { kind: 'review', fileName, tables: read.value }
          : { kind: 'unreadable', fileName, message: describeFileFailure(read.failure) },
      );
    },
    async confirm(fileName, plan) {
      const finished = { ...(await carryOutImport(runner('importing'), plan)), fileName };
      lastImports.set(device, finished);
      setStage({ kind: 'finished', finished });
    },
    async undo(finished) {
      const undone = await undoImport(runner('undoing'), finished);
      if (undone.failure) {
        toast(describeFailure(undone.failure), { error: true });
        return setStage({ kind: 'finished', finished });
      }
      lastImports.delete(device);
      setStage({ kind: 'undone', undone });
    },
  };
}
