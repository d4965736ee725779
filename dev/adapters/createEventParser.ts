/** Returns a consumer of Server-Sent Events text that emits unnamed events. */
export function createEventParser(
  onMessage: (data: string) => void,
): (chunk: string) => void {
  let pendingText = '';
  return chunk => {
    const blocks = (pendingText + chunk).split('\n\n');
    pendingText = blocks.pop() ?? '';
    for (const block of blocks) {
      const dataLines = getFieldValues(block, 'data');
      if (dataLines.length > 0 && getFieldValues(block, 'event').length === 0) {
        onMessage(dataLines.join('\n'));
      }
    }
  };
}

function getFieldValues(block: string, fieldName: string): string[] {
  const prefix = `${fieldName}:`;
  return block
    .split('\n')
    .filter(line => line.startsWith(prefix))
    .map(line => line.slice(prefix.length).replace(/^ /, ''));
}
