import { create } from 'qrcode';
import { html, type Html } from '../text/html';

/** The white border that readers need, in modules. */
const QUIET = 3;

// Any mask gives a valid code, and trying all eight is most of the work on a large sheet.
const encode = (content: string): ReturnType<typeof create>['modules'] =>
  create(content, { errorCorrectionLevel: 'M', maskPattern: 0 }).modules;

/** Modules across, with the border. */
export function qrSpan(content: string): number {
  return encode(content).size + 2 * QUIET;
}

/** One stroke for each run of dark modules, which keeps thousands of codes small. */
export function qrSvg(content: string): Html {
  const { size, data } = encode(content);
  let path = '';
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      const from = x;
      while (x < size && data[y * size + x]) x++;
      if (x > from) path += `M${from + QUIET} ${y + QUIET}.5h${x - from}`;
    }
  }
  const span = size + 2 * QUIET;
  // prettier-ignore
  return html`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${span} ${span}" shape-rendering="crispEdges"><path fill="#fff" d="M0 0h${span}v${span}H0z"/><path stroke="#000" d="${path}"/></svg>`;
}
