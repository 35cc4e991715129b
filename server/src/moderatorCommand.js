import { emailField } from '@amikina/rules/signIn';
import { connectDatabase } from './database/connection.js';
import { migrateDatabase } from './database/migrate.js';
import {
  addModerator,
  listModeratorEmails,
  removeModerator,
} from './features/moderation/moderators.js';
import { createLog } from './log.js';

const USAGE = 'Usage: npm run moderator -- add EMAIL | remove EMAIL | list';

// Each command resolves to the text to print.
const COMMANDS = [
  {
    name: 'add',
    argumentCount: 1,
    run: async (context, email) =>
      (await addModerator(context, email))
        ? `Added ${email}, who can now sign in at /console/.`
        : `${email} is already a moderator.`,
  },
  {
    name: 'remove',
    argumentCount: 1,
    async run(context, email) {
      if (!(await removeModerator(context, email))) {
        throw new Error(`${email} is not a moderator.`);
      }
      return `Removed ${email} and ended their sessions.`;
    },
  },
  {
    name: 'list',
    argumentCount: 0,
    run: async context =>
      (await listModeratorEmails(context)).join('\n') ||
      'There are no moderators.',
  },
];

const runCommand = async ([commandName, ...args], { DATABASE_URL }) => {
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (command?.argumentCount !== args.length) {
    throw new Error(USAGE);
  }
  const emails = args.map(argument => emailField.validateSync(argument));
  if (!DATABASE_URL) {
    throw new Error('DATABASE_URL is required.');
  }

  const log = createLog('warn');
  const context = {
    log,
    clock: { now: () => new Date() },
    ...connectDatabase({ DATABASE_URL }, log),
  };
  try {
    await migrateDatabase(context);
    return await command.run(context, ...emails);
  } finally {
    await context.pool.end();
  }
};

try {
  console.log(await runCommand(process.argv.slice(2), process.env));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
