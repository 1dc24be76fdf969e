import type { Attachment } from '@/core/records/registry';
import { callerOf, type Reachable } from './apiCaller';
import type { Team } from './team';
import { uploadForm } from './uploadForm';

const scripts = {
  latin: {
    font: '/Subtype /Type1 /BaseFont /Helvetica',
    words: (page: number) => `(Rigging page ${page})`,
  },
  /** 組立 in Shift JIS, in a font that is left to the reader. */
  japanese: {
    font: `/Subtype /Type0 /BaseFont /MS-Gothic /Encoding /90ms-RKSJ-H /DescendantFonts [<<
      /Type /Font /Subtype /CIDFontType2 /BaseFont /MS-Gothic
      /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >>
      /FontDescriptor << /Type /FontDescriptor /FontName /MS-Gothic /Flags 4 >> >>]`,
    words: () => '<916797A7>',
  },
};

/** A real PDF. Each page says "Rigging page N" under a black band. */
export function pdfOf(pages: number, script: keyof typeof scripts = 'latin'): Buffer {
  const { font, words } = scripts[script];
  const numbers = Array.from({ length: pages }, (_, index) => index + 1);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages} /Kids [${numbers.map((n) => `${2 * n + 2} 0 R`).join(' ')}]
       /MediaBox [0 0 595 842] /Resources << /Font << /F 3 0 R >> >> >>`,
    `<< /Type /Font ${font} >>`,
    ...numbers.flatMap((n) => {
      const drawing = `0 762 595 80 re f BT /F 36 Tf 60 680 Td ${words(n)} Tj ET`;
      return [
        `<< /Type /Page /Parent 2 0 R /Contents ${2 * n + 3} 0 R >>`,
        `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
      ];
    }),
  ];
  let body = '%PDF-1.4\n';
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, at) => {
    index += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${at + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>`;
  return Buffer.from(`${body}${index}${trailer}\nstartxref\n${body.length}\n%%EOF\n`);
}

/** A PDF that a colleague attached, which is on the server and on no device under test. */
export async function uploadManual(
  server: Pick<Reachable, 'request'> | { url: string },
  team: Team,
  pdf: Buffer,
): Promise<Attachment> {
  const request: Reachable['request'] =
    'request' in server ? server.request : (path, init) => fetch(server.url + path, init);
  const colleague = callerOf({ request }, team.admin.token ?? undefined);
  const { id, url: remoteUrl } = await colleague.call('POST /media', uploadForm(pdf));
  return team.seed((tx) =>
    tx.create('attachment', { kind: 'pdf', fileName: 'Rigging.pdf', remoteUrl }, id),
  );
}
