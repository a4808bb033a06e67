#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { program } from 'commander';
import { version } from '../package.json';
import { backUpTo, restoreFrom } from './commands/backups';
import { printResetLink } from './commands/resetLink';
import { serve } from './commands/serve';
import { type Config, OperatorError, readConfig, SETTING_DESCRIPTIONS } from './config';

const WEB_FOLDER = fileURLToPath(new URL('../web', import.meta.url));
const config = (): Config => readConfig(process.env);
const settingsHelp = SETTING_DESCRIPTIONS.map(
  ({ name, description }) => `  ${name.padEnd(16)}${description}`,
);

// Whatever the server writes holds people's notes, so other users of the machine cannot read it.
process.umask(0o077);

program
  .name('class-notes')
  .description('Serves the Class Notes web app and its sync API on one port.')
  .version(version)
  .showHelpAfterError('Run class-notes --help for the commands.')
  .addHelpText('after', `\nSettings, from the environment:\n${settingsHelp.join('\n')}`);

program
  .command('serve', { isDefault: true })
  .description('start the server (the default)')
  .action(() => serve(config(), WEB_FOLDER));

program
  .command('backup')
  .description('copy all data to a new folder; safe while the server runs')
  .argument('<folder>')
  .action((folder: string) => backUpTo(config(), folder));

program
  .command('restore')
  .description('take the data of a backup, and sign every device out')
  .argument('<folder>')
  .option('--replace', 'replace the accounts that this server already holds')
  .action((folder: string, options: { replace?: boolean }) => restoreFrom(config(), folder, options));

program
  .command('reset-link')
  .description('print a link that sets a new password; it works once, for an hour')
  .argument('<email>')
  .action((email: string) => printResetLink(config(), email));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
