import { create } from 'qrcode';
import { html, type Html } from '../text/html';

/** The white border that readers need, in modules. */
const QUIET = 3;

/** These fit the smallest code as they stand, as the app's own codes do. */
const SHORT_AND_PLAIN = /^[A-Z\d-]{1,20}$/;

// Trying all eight masks, and every way to split the text, is most of the work on a large sheet.
const encode = (content: string): ReturnType<typeof create>['modules'] =>
  create(SHORT_AND_PLAIN.test(content) ? [{ data: content, mode: 'alphanumeric' }] : content, {
    errorCorrectionLevel: 'M',
    maskPattern: 0,
  }).modules;

/** Modules across, with the border. */
export function qrSpan(content: string): number {
  return encode(content).size + 2 * QUIET;
}

/** One stroke for each run of dark modules, which keeps thousands of codes small. */
export function qrSvg(content: string): Html {
  const { size, data } = encode(content);
  let path = '';
  for (let y = 0; y < size; y++) {
    path += `M0 ${y + QUIET}.5`;
    for (let x = 0, pen = -QUIET; x < size; x++) {
      const from = x;
      while (x < size && data[y * size + x]) x++;
      if (x === from) continue;
      path += `m${from - pen} 0h${x - from}`;
      pen = x;
    }
  }
  const span = size + 2 * QUIET;
  // prettier-ignore
  return html`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${span} ${span}" shape-rendering="crispEdges"><path fill="#fff" d="M0 0h${span}v${span}H0z"/><path stroke="#000" d="${path}"/></svg>`;
}
