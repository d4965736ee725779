import {setTimeout as sleep} from 'node:timers/promises';
import {parseArgs} from 'node:util';
import concurrently from 'concurrently';
import {startStubServer} from '../stub/startStubServer';
import {isPortListening} from './isPortListening';
import {listDevTools, type DevTool} from './listDevTools';
import {startApiServer} from './startApiServer';

const DEFAULT_API_PORT = 4000;
const POLL_INTERVAL_MS = 200;

/** Runs until Ctrl-C or until one process exits, then stops the others. */
async function runDevEnvironment(): Promise<void> {
  const {stub: isStub} = parseArgs({options: {stub: {type: 'boolean'}}}).values;
  // The stub serves no staff routes.
  const tools = listDevTools().filter(
    ({name}) => !isStub || name !== 'Console',
  );
  await Promise.all(tools.map(assertPortFree));

  const apiServer = isStub
    ? await startStubServer(Number(process.env.PORT ?? DEFAULT_API_PORT))
    : await startApiServer();
  const {commands, result} = concurrently(
    tools.map(({name, command, port, portVariable}) => ({
      name,
      command,
      env: {API_URL: apiServer.url, [portVariable]: String(port)},
    })),
    {killOthersOn: ['success', 'failure']},
  );
  apiServer.exited.then(() => commands.forEach(command => command.kill()));
  Promise.all(tools.map(waitUntilListening)).then(() =>
    printAddresses(apiServer.url, tools),
  );

  // concurrently has already printed which command failed.
  await result.catch(() => {
    process.exitCode = 1;
  });
  await apiServer.stop();
}

async function assertPortFree(tool: DevTool): Promise<void> {
  if (await isPortListening(tool.port)) {
    throw new Error(
      `Port ${tool.port} (${tool.name}) is in use. Stop the process that uses it, or set ${tool.portVariable}.`,
    );
  }
}

async function waitUntilListening({port}: DevTool): Promise<void> {
  while (!(await isPortListening(port))) {
    await sleep(POLL_INTERVAL_MS, undefined, {ref: false});
  }
}

function printAddresses(apiUrl: string, tools: DevTool[]): void {
  console.log('\nPahiya is running. Press Ctrl-C to stop.');
  for (const {name, port} of tools) {
    console.log(`  ${name.padEnd(8)} http://localhost:${port}`);
  }
  console.log(`  ${'Server'.padEnd(8)} ${apiUrl}\n`);
}

runDevEnvironment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
