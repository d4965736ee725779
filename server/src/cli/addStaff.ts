import {drizzle} from 'drizzle-orm/node-postgres';
import {environmentSchema, readEnvironment} from '../config.js';
import {connectToDatabase} from '../db/connectToDatabase.js';
import {users} from '../db/schema/accounts.js';
import {mobilePhoneSchema} from '../http/phoneSchemas.js';
import {runCommand} from './runCommand.js';

runCommand(async () => {
  // Joined, because an unquoted `98765 43210` arrives as two arguments.
  const {data: phone} = mobilePhoneSchema.safeParse(
    process.argv.slice(2).join(' '),
  );
  if (!phone) {
    throw new Error('Usage: npm run staff:add -- <Indian mobile number>');
  }
  const environment = readEnvironment(
    environmentSchema.pick({DATABASE_URL: true}),
  );
  const client = await connectToDatabase(environment.DATABASE_URL);
  await drizzle({client, casing: 'snake_case'})
    .insert(users)
    .values({phone, role: 'editor'})
    .onConflictDoUpdate({target: users.phone, set: {role: 'editor'}});
  await client.end();
  console.log(`${phone} has the editor role.`);
});
