import { Command } from 'commander';
import { version } from '../package.json';
import { adminCommand } from './commands/admin';
import { backupCommand } from './commands/backup';
import { copyCommand } from './commands/copy';
import { serveCommand } from './commands/serve';
import { OperatorError } from './OperatorError';

const SETTINGS_HELP = `
Settings, from the environment:
  HOST                    address to listen on (127.0.0.1)
  PORT                    port to listen on (4780)
  DATA_DIR                folder of the embedded database (./storelog-data)
  DATABASE_URL            use PostgreSQL instead: postgres://user:password@host/database
  SMTP_URL                mail server for alerts and visit emails: smtp://user:password@host:587
  MAIL_FROM               sender of every email (each one's own recipient)
  TRUST_PROXY             addresses of the TLS proxies in front of the server (loopback)
  VISITOR_RETENTION_DAYS  erase visitors this many days after their visit (never)`;

const program = new Command('storelog')
  .description("The server of a retail chain's food safety log.")
  .version(version)
  // A mistyped command or option is repeated, and may be an address with its password.
  .configureOutput({ outputError: (text, write) => write(text.replace(/:\/\/.*@/, '://…@')) })
  .addHelpText('afterAll', SETTINGS_HELP);

program
  .command('serve')
  .description('serve the API and the web app')
  .option('--demo', 'serve a sample chain from ./storelog-demo, and print its sign-in details')
  .option('--clock-is-right', 'once, after the clock ran ahead: set aside the entries dated in the future')
  .action(serveCommand);

program
  .command('admin')
  .argument('<email>')
  .description('create an admin or reset their password, read from a prompt or standard input')
  .action(adminCommand);

program
  .command('backup')
  .argument('<file>')
  .description('copy the embedded database to a new file, even while the server runs')
  .action(backupCommand);

program
  .command('copy')
  .argument('<postgres-url>')
  .description('copy the embedded database into an empty PostgreSQL one, with the server stopped')
  .action(copyCommand);

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
