import { countText } from '@storelog/domain/wording';
import type { Logger } from 'pino';
import { SECOND } from '@storelog/domain/time';
import { loggerTo } from '../../logger';

/** Takes whole lines, which read the same on a terminal and in a log file. */
export type Say = (line: string) => void;

const LONGEST_SILENCE = 10 * SECOND;

/** Gives a function to call for each row. It speaks at each tenth of the way, and between them if they are far apart. */
export function rowCounter(total: number, say: Say): () => void {
  let [done, tenthsSaid, saidAt] = [0, 0, performance.now()];
  return () => {
    const percent = Math.floor((100 * ++done) / total);
    if (percent < 10 * (tenthsSaid + 1) && performance.now() < saidAt + LONGEST_SILENCE) return;
    [tenthsSaid, saidAt] = [Math.floor(percent / 10), performance.now()];
    say(`${countText(done)} of ${countText(total)} rows (${percent}%)`);
  };
}

/** Says what a long migration would write in the server's log. */
export function upgradeLog(say: Say): Logger {
  return loggerTo({
    write(line) {
      const { msg, moved, total } = JSON.parse(line);
      say(`Reading an older release's database. ${msg}${total ? `: ${countText(moved)} of ${countText(total)}` : ''}`);
    },
  });
}
