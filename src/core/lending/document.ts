/** Lays out a hand-over note or a statement. Everything given to it is text, never markup. */
import { html, htmlPage, type Html } from '../text/html';

interface DocumentRow {
  label: string;
  detail?: string;
  cells: readonly string[];
  total?: boolean;
}

export interface DocumentTable {
  /** The first heads the labels, and the others the cells. They repeat on every page. */
  headings: readonly string[];
  rows: readonly DocumentRow[];
}

export interface SessionDocument {
  title: string;
  reference: string;
  issuer: { name: string; details: string };
  borrower: { label: string; name: string; details: string };
  facts: readonly { label: string; value: string }[];
  caveat?: string;
  tables: readonly DocumentTable[];
  signatures?: { statement: string; labels: readonly string[] };
}

const css = `
@page{@bottom-right{content:counter(page) " / " counter(pages);font:8pt Helvetica,Arial,sans-serif}}
body{margin:0;color:#12161c;font:10pt/1.4 Helvetica,Arial,sans-serif;overflow-wrap:anywhere}
h1,h2,p,dl,dd{margin:0}
h1{font-size:20pt;line-height:1.2}
h2{font-size:13pt}
header,.parties,.lines{display:flex;justify-content:space-between;gap:12mm}
header{padding-bottom:5mm;border-bottom:2pt solid}
header>:last-child{flex:none;text-align:right}
.parties{margin-top:6mm}
.details,small{color:#4a5563;white-space:pre-line}
.label,thead th{color:#4a5563;font-size:8pt;font-weight:700;letter-spacing:.05em;text-transform:uppercase}
dl{flex:none;display:grid;grid-template-columns:auto auto;gap:.5mm 6mm;align-content:start}
dt{color:#4a5563}
dd{text-align:right}
table{width:100%;margin-top:7mm;border-spacing:0}
tr,footer{break-inside:avoid}
th,td{padding:1.1mm 0 1.1mm 6mm;border-bottom:.5pt solid #c9d0d9;text-align:right;vertical-align:top;white-space:nowrap}
th:first-child{width:100%;padding-left:0;text-align:left;white-space:normal}
thead th{border-bottom:1pt solid #12161c}
tbody th{font-weight:400}
tbody span{margin-right:2mm}
small{display:inline-block;font-size:8.5pt;font-weight:400}
.total{break-before:avoid}
.total>*{border-bottom:1pt solid #12161c;font-size:11pt;font-weight:700}
.caveat{margin-top:6mm;padding:2mm 3mm;border:1pt solid;font-weight:700}
footer{margin-top:8mm;break-before:avoid}
.lines p{flex:1;margin-top:16mm;padding-top:1.5mm;border-top:.5pt solid;font-size:8.5pt}
`;

function renderRow({ label, detail, cells, total }: DocumentRow): Html {
  return html`<tr class="${total && 'total'}">
    <th scope="row"><span>${label}</span> ${detail && html`<small>${detail}</small>`}</th>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
}

function renderTable({ headings, rows }: DocumentTable): Html {
  return html`<table>
    <thead>
      <tr>
        ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

export function renderDocument(document: SessionDocument): string {
  const { title, reference, issuer, borrower, facts, caveat, tables, signatures } = document;
  const footer =
    signatures &&
    html`<footer>
      <p>${signatures.statement}</p>
      <div class="lines">${signatures.labels.map((label) => html`<p>${label}</p>`)}</div>
    </footer>`;
  const body = html`<header>
      <div>
        <h2>${issuer.name}</h2>
        <p class="details">${issuer.details}</p>
      </div>
      <div>
        <h1>${title}</h1>
        <p class="details">${reference}</p>
      </div>
    </header>
    <section class="parties">
      <div>
        <p class="label">${borrower.label}</p>
        <h2>${borrower.name}</h2>
        <p class="details">${borrower.details}</p>
      </div>
      <dl>
        ${facts.map(({ label, value }) => [html`<dt>${label}</dt>`, html`<dd>${value}</dd>`])}
      </dl>
    </section>
    ${caveat && html`<p class="caveat">${caveat}</p>`}
    ${tables.filter(({ rows }) => rows.length > 0).map(renderTable)} ${footer}`;
  return htmlPage({ title: documentName(document), css, body });
}

export function documentName({ title, borrower }: SessionDocument): string {
  return `${title} - ${borrower.name}`;
}
