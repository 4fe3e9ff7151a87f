import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { exportApp, ROOT } from './expo';

/** The server sends a file's `.gz` sibling to a browser that takes it. */
function compressFiles(folder: string): void {
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    const file = path.join(folder, name);
    if (/\.(js|css|ttf)$/.test(name)) writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}

async function buildWeb(): Promise<void> {
  const exported = exportApp('web', ['--platform', 'web']);

  const { warnings } = await generateSW({
    swDest: path.join(exported, 'sw.js'),
    globDirectory: exported,
    globPatterns: ['**/*'],
    // This replaces a default that would leave out the fonts, which are exported under node_modules.
    globIgnores: ['metadata.json'],
    // A file with a hash in its name is cached under its own address. Chromium then compiles the whole script as it is
    // cached, and no start or first tap has to.
    dontCacheBustURLsMatching: /[-.][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
  });
  // A warning means that a file was left out, and the app would then not start offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  compressFiles(exported);

  const target = path.join(ROOT, 'dist', 'web');
  rmSync(target, { recursive: true, force: true });
  mkdirSync(path.dirname(target), { recursive: true });
  renameSync(exported, target);
}

void buildWeb();
