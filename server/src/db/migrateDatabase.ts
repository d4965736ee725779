import {fileURLToPath} from 'node:url';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {installJobQueues} from '../jobs/installJobQueues.js';
import {connectToDatabase} from './connectToDatabase.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../drizzle', import.meta.url),
);

export async function migrateDatabase(url: string): Promise<void> {
  const client = await connectToDatabase(url);
  try {
    // Serializes concurrent starts. Closing the connection releases the lock.
    await client.query("SELECT pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({client}), {migrationsFolder: MIGRATIONS_DIRECTORY});
    await installJobQueues(client);
  } finally {
    await client.end();
  }
}
