import pg from 'pg';

/** Opens one connection outside the pool; a failure names the address. */
export async function connectToDatabase(url: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 5_000,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). ` +
        'Start it, or set DATABASE_URL in the environment or in server/.env.',
    );
  }
}
