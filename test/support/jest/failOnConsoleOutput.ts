import {format} from 'node:util';

// Messages are collected, not thrown: React and RTK Query catch exceptions.
const messages: string[] = [];

for (const method of ['error', 'warn'] as const) {
  console[method] = (...args) => {
    messages.push(`console.${method}: ${format(...args)}`);
  };
}

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(messages.splice(0).join('\n\n'));
  }
});
