import { PDFDocument, StandardFonts } from 'pdf-lib';
import type { Tx } from '@/core/data/transaction';
import { renderPicture, type Picture } from './pictures/render';
import type { Stock } from './stock';

const ARCH_PARTS = ['archBase', 'pole', 'clamp', 'archDrape'];

const archSteps: [text: string, picture: Picture][] = [
  ['Set the two bases 7 ft apart on level ground, square to the aisle.', 'black basePlate'],
  ['Stand the two poles with a red band in the bases, and tighten each collar.', 'oak poles'],
  [
    'With one person on each side, lift the other two poles across the top and clamp them.',
    'black clamp',
  ],
  ['Hang one drape from each corner, and gather it at waist height.', 'ivory drape'],
  [
    'Push each upright to check that nothing shifts. In wind, stake both bases.',
    'copper timberArch',
  ],
];

export async function archManual(): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.HelveticaBold);
  const page = pdf.addPage();
  page.drawText('Birch arch: assembly sheet', { x: 56, y: 760, size: 24, font });
  for (const [index, [text, picture]] of archSteps.entries()) {
    const y = 610 - index * 132;
    const image = await pdf.embedJpg(new Uint8Array(await renderPicture(picture)));
    page.drawImage(image, { x: 56, y, ...image.scaleToFit(170, 116) });
    page.drawText(`Step ${index + 1}`, { x: 240, y: y + 96, size: 15, font });
    page.drawText(text, { x: 240, y: y + 72, size: 14, lineHeight: 20, maxWidth: 300 });
  }
  return pdf.save();
}

export function addGuides(
  tx: Tx,
  stock: Stock,
  { manualId, photoOf }: { manualId: string; photoOf(picture: Picture): string },
): void {
  const requiredItemIds = ARCH_PARTS.map((key) => stock(key).id);
  for (const id of requiredItemIds) tx.edit('item', id, { manualIds: [manualId] });
  tx.create('tutorial', {
    title: 'Build the birch arch',
    steps: archSteps.map(([text, picture], order) => ({
      id: tx.newId(),
      order,
      text,
      photoId: photoOf(picture),
    })),
    requiredItemIds,
    manualIds: [manualId],
  });

  const note = tx.create('attachment', {
    kind: 'note',
    fileName: 'Starting the generator',
    noteText: [
      'Stand it outdoors, at least 20 ft from any tent, with the exhaust pointing away.',
      'Check the oil and the fuel, then unplug everything.',
      'Open the fuel vent, turn the dial to Start and pull the cord.',
      'Let it run for two minutes, then plug in one circuit at a time.',
    ].join('\n\n'),
  });
  tx.edit('item', stock('generator').id, { manualIds: [note.id] });
}
