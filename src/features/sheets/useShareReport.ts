import { useState } from 'react';
import { settingsOf } from '@/core/catalogue/organisation';
import type { Catalogue } from '@/core/data/catalogue';
import { calendarDate } from '@/core/dates';
import { mimeTypes, writeSpreadsheet, type FileFormat } from '@/core/sheets/files';
import type { Report } from '@/core/sheets/report';
import { useWorkspace } from '@/hooks/useWorkspace';
import { exportText } from '@/i18n/sheets';
import { shareFile } from '@/services/share/share';
import { useToast } from '@/ui';
import { nextFrame } from './nextFrame';

type Share = (
  reportOf: (db: Catalogue, now: number) => Report,
  format: FileFormat,
) => Promise<void>;

export function useShareReport(): { busy: boolean; share: Share } {
  const { device } = useWorkspace();
  const toast = useToast();
  const [busy, setBusy] = useState(false);

  const share: Share = async (reportOf, format) => {
    setBusy(true);
    await nextFrame();
    try {
      const { db } = device.data();
      const report = reportOf(db, device.now());
      const today = calendarDate(device.now(), settingsOf(db).timeZone);
      await shareFile({
        fileName: `${report.name} ${today}.${format}`,
        mimeType: mimeTypes[format],
        content: await writeSpreadsheet(report, format),
      });
    } catch {
      toast(exportText.failed, { error: true });
    }
    setBusy(false);
  };
  return { busy, share };
}
