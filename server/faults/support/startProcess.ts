import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {onTestFinished} from 'vitest';

/** Starts a child with only the variables in `environment`, and kills it after the test. */
export function startProcess(
  command: string,
  commandArguments: string[],
  environment: NodeJS.ProcessEnv,
) {
  const child = spawn(command, commandArguments, {env: environment});
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }

  /** Resolves to the exit code, or to null if `signal` ended the process. */
  async function stopProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    const [exitCode] = await closed;
    return exitCode;
  }

  function waitForOutput(expectedText: string) {
    return new Promise<void>((resolve, reject) => {
      const checkOutput = () => output.includes(expectedText) && resolve();
      child.stdout.on('data', checkOutput);
      child.stderr.on('data', checkOutput);
      checkOutput();
      closed.then(
        () => reject(new Error(`${command} exited. Output:\n${output}`)),
        reject,
      );
    });
  }

  onTestFinished(async () => {
    await stopProcess('SIGKILL');
  });
  return {
    stopProcess,
    waitForOutput,
    getOutput: () => output,
    /** SIGSTOP makes the process hang with its sockets open; SIGCONT resumes it. */
    sendSignal: (signal: NodeJS.Signals) => child.kill(signal),
  };
}
