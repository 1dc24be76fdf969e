import { paperSizes, type Paper } from '@/core/paper';

export interface Printout {
  /** Names the PDF file. */
  title: string;
  /** A whole page that loads nothing from elsewhere and has no `@page` rule. */
  html: string;
  paper: Paper;
  marginMm: number;
}

/** A browser prints from a frame with no size, where laying the page out would be wasted. */
const UNSEEN = '@media screen and (max-width:0px){body{display:none}}';

export function withPageRule({ html, paper, marginMm }: Printout): string {
  const { width, height } = paperSizes[paper];
  const rule = `<style>@page{size:${width}mm ${height}mm;margin:${marginMm}mm}${UNSEEN}</style>`;
  return html.replace(/<\/head>|$/, (end) => rule + end);
}
