/** Later signals are ignored, because npm and the terminal both send one. */
export function waitForStopSignal(): Promise<void> {
  return new Promise(resolve => {
    process.on('SIGINT', () => resolve()).on('SIGTERM', () => resolve());
  });
}
