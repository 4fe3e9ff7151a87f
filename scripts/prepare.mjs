// A packed or git-installed copy must hold the build. `npm ci` skips it, because what follows builds if it needs to.
import { execSync } from 'node:child_process';

if (process.env.npm_command !== 'ci') {
  // Standard output stays clear for `npm pack`, which prints the archive's name there.
  execSync('npm run build', { stdio: ['ignore', process.stderr, process.stderr] });
}
