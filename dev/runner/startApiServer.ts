import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {createInterface} from 'node:readline';
import type {RunningServer} from './RunningServer';

interface ApiServerOptions {
  /** Uses a free port and temporary storage, and prints only errors. */
  isScratch?: boolean;
  /** Skips the sample data. */
  isEmpty?: boolean;
  /** Uses this database, for example that of another running server. */
  databaseName?: string;
}

interface RunningApiServer extends RunningServer {
  databaseName: string;
  exited: Promise<unknown>;
}

const serverDirectory = path.resolve(__dirname, '../../server');
const READY_LINE_PATTERN = /^Server ready at (\S+) \(database (.+)\)/;

/** Spawns the server's dev entry point and resolves once it listens. */
export async function startApiServer({
  isScratch = false,
  isEmpty = false,
  databaseName,
}: ApiServerOptions = {}): Promise<RunningApiServer> {
  if (!existsSync(path.join(serverDirectory, 'node_modules'))) {
    throw new Error(
      'server/node_modules is missing. Run `npm ci --prefix server` first.',
    );
  }
  const flags = [
    ...(isScratch ? ['--scratch'] : []),
    ...(isEmpty ? ['--empty'] : []),
    ...(databaseName ? ['--database', databaseName] : []),
  ];
  // Without npm in between, the stop signal reaches the server itself.
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/main.ts', ...flags],
    {
      cwd: serverDirectory,
      env: isScratch ? {...process.env, PORT: '0'} : process.env,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  if (!isScratch) {
    child.stdout.pipe(process.stdout);
  }

  const address = await new Promise<{url: string; databaseName: string}>(
    (resolve, reject) => {
      createInterface({input: child.stdout}).on('line', line => {
        const [, url, name] = READY_LINE_PATTERN.exec(line) ?? [];
        if (url && name) {
          resolve({url, databaseName: name});
        }
      });
      exited.then(() => reject(new Error('The server did not start.')), reject);
    },
  );

  return {
    ...address,
    exited,
    async stop() {
      child.kill('SIGTERM');
      await exited;
    },
  };
}
