import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {connectToDatabase} from '../src/db/connectToDatabase.js';

export async function createDatabaseIfAbsent(
  url: string,
  templateUrl?: string,
): Promise<void> {
  const template = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await runAsAdmin(url, async client => {
    const name = getDatabaseName(url);
    const existing = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [name],
    );
    if (existing.rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE ${pg.escapeIdentifier(template)}`,
      );
    }
  });
}

export async function dropDatabase(url: string): Promise<void> {
  await runAsAdmin(url, client =>
    client.query(
      `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(url))} WITH (FORCE)`,
    ),
  );
}

/** The URL of a uniquely named database on the same server as `url`. */
export function createScratchDatabaseUrl(url: string): string {
  return replaceDatabaseName(
    url,
    `pahiya_scratch_${randomBytes(6).toString('hex')}`,
  );
}

async function runAsAdmin(
  url: string,
  work: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = await connectToDatabase(replaceDatabaseName(url, 'postgres'));
  try {
    await work(client);
  } finally {
    await client.end();
  }
}

function getDatabaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

export function replaceDatabaseName(url: string, name: string): string {
  const result = new URL(url);
  result.pathname = name;
  return result.href;
}
