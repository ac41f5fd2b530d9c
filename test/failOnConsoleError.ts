import { format } from 'node:util';

// A test that expects an error says so by mocking console.error.
const unexpected: string[] = [];
console.error = (...parts) => void unexpected.push(format(...parts));

function failIfAny() {
  const messages = unexpected.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console.error:\n${messages.join('\n')}`);
}

afterEach(failIfAny);
afterAll(failIfAny);
