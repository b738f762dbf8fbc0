import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build, preview } from 'vite';

/** Builds the preview for the API server on `serverPort` and serves it on a free port. */
export const servePreviewBuild = async serverPort => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'topset-preview-'));
  process.once('exit', () => rmSync(outputDirectory, { recursive: true }));
  const config = {
    configFile: path.join(import.meta.dirname, '../vite.config.js'),
    logLevel: 'error',
    define: { 'import.meta.env.VITE_SERVER_PORT': serverPort },
    build: { outDir: outputDirectory },
    preview: { host: '127.0.0.1', port: 0 },
  };
  await build(config);
  const server = await preview(config);
  return { url: `${server.resolvedUrls.local[0]}app.html`, stop: () => server.close() };
};
