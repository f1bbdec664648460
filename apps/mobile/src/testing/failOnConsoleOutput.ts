import { format } from "node:util";

// The drawer and toast libraries each import a deprecated React Native module.
const LIBRARY_WARNING_PATTERN = /^(InteractionManager|SafeAreaView) has been deprecated/;

const messages: string[] = [];

function recordMessage(...parts: unknown[]) {
  const message = format(...parts);
  if (!LIBRARY_WARNING_PATTERN.test(message)) messages.push(message);
}

// Throwing from these would interrupt React, or be swallowed by the code that logs.
console.warn = recordMessage;
console.error = recordMessage;

afterEach(() => {
  const output = messages.splice(0).join("\n\n");
  if (output) throw new Error(`The test called console.warn or console.error:\n\n${output}`);
});
