import pino from 'pino';
import { systemClock } from '../parts/clock.js';
import { folderFiles } from '../parts/files.js';
import { readSettings } from '../settings.js';
import { openStore } from '../store/index.js';
import { COMMANDS } from './commands.js';

const USAGE = Object.entries(COMMANDS).map(
  ([name, { usage }]) => `  npm run admin -- ${name} ${usage}`,
);

async function main([name, ...args]) {
  const command = COMMANDS[name];
  if (!command?.run || args.length < command.usage.split('<').length - 1)
    throw new Error(['Usage:', ...USAGE].join('\n'));
  const settings = readSettings(process.env, { DATABASE_URL: true, ...command.settings });
  const logger = pino({ level: 'warn' });
  const store = openStore(settings.databaseUrl, logger);
  try {
    await store.migrate();
    const files = settings.filesDir && (await folderFiles(settings));
    console.log(
      (await command.run({ settings, logger, store, files, clock: systemClock }, ...args)).join(
        '\n',
      ),
    );
  } finally {
    await store.close();
  }
}

main(process.argv.slice(2)).catch((error) => {
  console.error(error.message || error.code);
  process.exitCode = 1;
});
