const { format } = jest.requireActual<{ format: (...values: unknown[]) => string }>('node:util');

const messages: string[] = [];

// A test that expects output replaces the method with `jest.spyOn`.
for (const method of ['error', 'warn'] as const) {
  console[method] = (...values: unknown[]) => messages.push(`console.${method}: ${format(...values)}`);
}

afterEach(() => {
  const unexpectedMessages = messages.splice(0);
  if (unexpectedMessages.length > 0) throw new Error(unexpectedMessages.join('\n\n'));
});

export {};
