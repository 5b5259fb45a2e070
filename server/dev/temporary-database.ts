// For the app's acceptance tests and screenshots: `create` prints a new database's URL, and
// `drop <url>` drops it.
import { exitWithError } from '../src/config.ts';
import { createTemporaryDatabase, dropDatabase } from './databases.ts';

async function main([command, databaseUrl]: string[]) {
  if (command === 'create') console.log(await createTemporaryDatabase());
  else if (command === 'drop' && databaseUrl) await dropDatabase(databaseUrl);
  else throw new Error('Expected the arguments `create` or `drop <url>`');
}

main(process.argv.slice(2)).catch(exitWithError);
