import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { MM_PER_INCH, paperSizes } from '@/core/paper';
import { shareFile } from '../share/share';
import { withPageRule, type Printout } from './page';

const POINTS_PER_INCH = 72;

const points = (mm: number): number => Math.round((mm / MM_PER_INCH) * POINTS_PER_INCH);

/** False in a browser, where the print dialog is what saves a PDF. */
export const canSharePdf: boolean = true;

async function makePdf(printout: Printout): Promise<string> {
  const { width, height } = paperSizes[printout.paper];
  const margin = points(printout.marginMm);
  const { uri } = await printToFileAsync({
    // Android takes its margins from the page's rule, and iOS from `margins`.
    html: withPageRule(Platform.OS === 'ios' ? { ...printout, marginMm: 0 } : printout),
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    width: points(width),
    height: points(height),
    // Otherwise Android prints in the phone's own text size, which overflows a label.
    textZoom: 100,
  });
  return uri;
}

/** Goes by way of a PDF, since Android lays out HTML for whatever paper the printer last had. */
export async function printHtml(printout: Printout): Promise<void> {
  await printAsync({ uri: await makePdf(printout) }).catch((error: { code?: string }) => {
    // iOS reports a closed print sheet as an error.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export async function sharePdf(printout: Printout): Promise<void> {
  const content = await new File(await makePdf(printout)).bytes();
  await shareFile({ fileName: `${printout.title}.pdf`, mimeType: 'application/pdf', content });
}
