import { paperSizes, type Paper } from '@/core/paper';

export interface Printout {
  /** Names the PDF file. */
  title: string;
  /** A whole page that loads nothing from elsewhere and has no `@page` rule. */
  html: string;
  paper: Paper;
  marginMm: number;
}

export function withPageRule({ html, paper, marginMm }: Printout): string {
  const { width, height } = paperSizes[paper];
  const rule = `<style>@page{size:${width}mm ${height}mm;margin:${marginMm}mm}</style>`;
  return html.replace(/<\/head>|$/, (end) => rule + end);
}
