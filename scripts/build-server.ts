import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { bin, dependencies } from '../package.json';

const ROOT = join(__dirname, '..');

// The package's dependencies are installed beside it. The domain and its libraries go into the file.
buildSync({
  entryPoints: [join(ROOT, 'server/cli.ts')],
  outfile: process.argv[2] ?? join(ROOT, bin.storelog),
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  banner: { js: '#!/usr/bin/env node' },
  logLevel: 'warning',
});
