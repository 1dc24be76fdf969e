const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { basename, dirname, join } = require('node:path');
const { buildSync } = require('esbuild');

const inPdfJs = (path) => require.resolve(`pdfjs-dist/${path}`);

/** For Chinese, Japanese and Korean text. The PDF standard names none of the UTF-8 and UTF-32 maps. */
const CHARACTER_MAPS = readdirSync(dirname(inPdfJs('cmaps/LICENSE')))
  .filter((name) => name.endsWith('.bcmap') && !/UTF(8|32)/.test(name))
  .map((name) => `cmaps/${name}`);

/** With decoders for scanned pages, and the two standard fonts that no phone has. */
const RESOURCES = [
  ...CHARACTER_MAPS,
  'wasm/jbig2.wasm',
  'wasm/openjpeg.wasm',
  'standard_fonts/FoxitDingbats.pfb',
  'standard_fonts/FoxitSymbol.pfb',
];

/** Whatever a PDF holds, the page cannot reach the network. */
const POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:",
  "style-src 'unsafe-inline'",
  'font-src data:',
  'img-src data: blob:',
].join('; ');

function bundle(entry, define) {
  const { outputFiles } = buildSync({
    entryPoints: [entry],
    define,
    bundle: true,
    minify: true,
    write: false,
    logLevel: 'error',
    target: ['safari16.4', 'chrome100'],
  });
  return outputFiles[0].text;
}

/** Writes pdf.js and its viewer as one page, which the app carries as an asset. */
exports.writePdfViewer = function writePdfViewer(projectRoot) {
  const resources = RESOURCES.map((path) => [
    basename(path),
    readFileSync(inPdfJs(path), 'base64'),
  ]);
  const script = bundle(join(projectRoot, 'src/services/pdf/viewerPage.ts'), {
    WORKER_SOURCE: JSON.stringify(bundle(inPdfJs('legacy/build/pdf.worker.min.mjs'))),
    RESOURCES: JSON.stringify(Object.fromEntries(resources)),
  });
  const folder = join(projectRoot, 'generated');
  mkdirSync(folder, { recursive: true });
  writeFileSync(
    join(folder, 'pdfViewer.html'),
    `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=6">
<meta name="color-scheme" content="light dark">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<title>PDF</title>
<!-- Includes pdf.js, copyright Mozilla Foundation, under the Apache License 2.0. -->
<!-- Its character maps:
${readFileSync(inPdfJs('cmaps/LICENSE'), 'utf8')} -->
<style>canvas { display: block; width: 100%; max-width: 900px; margin: auto; }</style>
<body><script>${script.replaceAll('<!--', '\\x3C!--')}</script></body>
</html>`,
  );
};
