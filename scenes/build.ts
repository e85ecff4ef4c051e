/**
 * Bundles every scene into one script and writes `dist/html.js`, whose `getSceneHtml(name)` returns a self-contained
 * page. The scenes share the script so that the app contains three.js once.
 */
import { mkdir, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { build, type OutputFile } from 'esbuild';

const OUTPUT_DIRECTORY = new URL('dist/', import.meta.url);
const CONTENT_SECURITY_POLICY = "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'";

function getOutputText(outputFiles: OutputFile[], extension: string): string {
  const outputFile = outputFiles.find((file) => file.path.endsWith(extension));
  if (outputFile === undefined) {
    throw new Error(`esbuild produced no output file with extension ${extension}`);
  }
  return outputFile.text;
}

const { outputFiles } = await build({
  entryPoints: [fileURLToPath(new URL('main.ts', import.meta.url))],
  outdir: fileURLToPath(OUTPUT_DIRECTORY),
  bundle: true,
  minify: true,
  format: 'iife',
  target: ['safari16', 'chrome100'],
  write: false,
});

const head = `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no, viewport-fit=cover">
<title>Porchlight</title><style>${getOutputText(outputFiles, '.css')}</style></head>`;
const script = `<script>${getOutputText(outputFiles, '.js')}</script>`;

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(
  new URL('html.js', OUTPUT_DIRECTORY),
  `const head = ${JSON.stringify(head)};
const script = ${JSON.stringify(script)};
export function getSceneHtml(name) {
  return head + '<body data-scene="' + name + '">' + script + '</body></html>';
}
`,
);
