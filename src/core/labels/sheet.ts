import { inBatches } from '../batches';
import { appLinkFor } from '../catalogue/appLink';
import { paperSizes } from '../paper';
import { fail, ok, type Result } from '../result';
import { html, htmlPage, type Html } from '../text/html';
import type { Label } from './labels';
import { perSheet, type SheetLayout } from './layouts';
import { qrSpan, qrSvg } from './qr';

/** Phones do not read finer print than this from an office printer. */
const FINEST_MODULE_MM = 0.3;

interface Sheets {
  title: string;
  labels: readonly Label[];
  layout: SheetLayout;
  /** The first free sticker, counted from 1. */
  start?: number;
  asAppLinks?: boolean;
}

const qrSide = ({ width, height }: SheetLayout): number => Math.min(height * 0.92, width * 0.46);

function styleOf(layout: SheetLayout): string {
  const { columns, rows, width, height, columnGap } = layout;
  const page = paperSizes[layout.paper];
  const side = qrSide(layout);
  const typeSize = Math.min(height / 7.4, (width - side) / 9.4);
  // A sheet ends at its last row, since one as tall as the page can spill onto a blank one.
  return `
    * { box-sizing: border-box; margin: 0; }
    body { color: #000; font: ${typeSize}mm/1.2 Helvetica, Arial, sans-serif; -webkit-text-size-adjust: none; }
    section { display: grid; grid: auto-flow ${height}mm / repeat(${columns}, ${width}mm);
      column-gap: ${columnGap}mm; justify-content: center;
      width: ${page.width}mm; padding-top: ${(page.height - rows * height) / 2}mm; }
    section + section { break-before: page; }
    article { display: flex; align-items: center; overflow: hidden; padding: 0 .5em 0 .3em; }
    svg { flex: none; width: ${side}mm; height: ${side}mm; }
    p { min-width: 0; }
    p > * { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; overflow-wrap: anywhere; }
    b { -webkit-line-clamp: 3; }
    code { -webkit-line-clamp: 2; margin-top: .2em; font: bold .9em/1.1 Menlo, monospace; }
    small { -webkit-line-clamp: 1; margin-top: .2em; font-size: .76em; }`;
}

export function sheetsHtml({
  title,
  labels,
  layout,
  start = 1,
  asAppLinks = false,
}: Sheets): Result<string, { kind: 'codeTooDense'; label: Label }> {
  const contentOf = ({ code }: Label): string => (asAppLinks ? appLinkFor(code) : code);
  const longest = labels.reduce<Label | undefined>(
    (best, label) => (best && best.code.length >= label.code.length ? best : label),
    undefined,
  );
  if (longest && qrSide(layout) / qrSpan(contentOf(longest)) < FINEST_MODULE_MM) {
    return fail({ kind: 'codeTooDense', label: longest });
  }

  const used = Array.from({ length: start - 1 }, () => html`<div></div>`);
  // prettier-ignore
  const sticker = (label: Label): Html =>
    html`<article>${qrSvg(contentOf(label))}<p><b dir="auto">${label.name}</b><code>${label.code}</code><small dir="auto">${label.caption}</small></p></article>`;
  const sheets = [...inBatches([...used, ...labels.map(sticker)], perSheet(layout))];
  const body = html`${sheets.map((stickers) => html`<section>${stickers}</section>`)}`;
  return ok(htmlPage({ title, css: styleOf(layout), body }));
}
