import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { callerAt } from './client';

/** The environment less any Storelog setting, so that a test can never reach a developer's own database or mail. */
function environmentWith(settings: Record<string, string>) {
  const { HOST, PORT, DATA_DIR, DATABASE_URL, SMTP_URL, MAIL_FROM, TRUST_PROXY, VISITOR_RETENTION_DAYS, ...rest } =
    process.env;
  return { ...rest, PORT: '0', ...settings };
}

/** The built `storelog` command, run in a folder as its own process. */
export function storelogIn(bundle: string, cwd: string, settings: Record<string, string> = {}) {
  const children: ChildProcess[] = [];

  function launch(args: string[]) {
    const child = spawn(process.execPath, [bundle, ...args], { cwd, env: environmentWith(settings) });
    children.push(child);
    const output = { stdout: '', stderr: '' };
    child.stdout.on('data', (text) => (output.stdout += text));
    child.stderr.on('data', (text) => (output.stderr += text));
    const ended = once(child, 'close').then(([status]) => ({ status, ...output }));
    return { child, output, ended };
  }

  return {
    launch,

    /** Runs a command to its end. */
    run(args: string[], input = '') {
      const { child, ended } = launch(args);
      child.stdin.on('error', () => {}).end(input);
      return ended;
    },

    /** Resolves once the server has printed its address. */
    async serve(...args: string[]) {
      const { child, output, ended } = launch(['serve', ...args]);
      await Promise.race([once(child.stdout, 'data'), ended]);
      const [url] = /http:\S+/.exec(output.stdout) ?? [];
      if (!url) throw new Error(`The server did not start: ${output.stderr}`);
      const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended);
      return { url, call: callerAt(url), pid: child.pid!, output, stop, closeLog: () => child.stderr.destroy() };
    },

    killAll: () => children.forEach((child) => child.kill('SIGKILL')),
  };
}
