import { format } from 'node:util';

const messages: string[] = [];

function recordMessage(...args: unknown[]): void {
  messages.push(format(...args));
}

function assertNoMessages(): void {
  const output = messages.splice(0).join('\n\n');
  if (output) throw new Error(`Unexpected console.error or console.warn:\n${output}`);
}

// A test that expects output replaces the implementation, until the next test starts.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(assertNoMessages);
afterAll(assertNoMessages);
