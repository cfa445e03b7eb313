import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const C_WARNING_FLAGS = ['-Wall', '-Wextra', '-pedantic', '-Werror'];

const MAX_OUTPUT_SIZE_BYTES = 100_000_000;
const MAX_ERROR_LENGTH = 5_000;

function runCommand(directory, [program, ...programArguments]) {
  const options = { cwd: directory, encoding: 'utf8', maxBuffer: MAX_OUTPUT_SIZE_BYTES };
  const { error, status, stdout, stderr } = spawnSync(program, programArguments, options);
  if (error) throw new Error(`${program} could not be run: ${error.message}`);
  if (status !== 0 || stderr !== '') {
    throw new Error(
      `${program} exited with status ${status}:\n${(stderr || stdout).slice(0, MAX_ERROR_LENGTH)}`,
    );
  }
  return stdout;
}

/**
 * Writes `files` (`{ name, text }`) to a temporary directory, runs each command there, and returns the output
 * lines of the last. Throws if a command fails or writes to standard error, so a warning fails the test.
 */
export function runToolchain(files, ...commands) {
  const directory = mkdtempSync(join(tmpdir(), 'maskwork-'));
  try {
    for (const { name, text } of files) writeFileSync(join(directory, name), text);
    const outputs = commands.map((command) => runCommand(directory, command));
    return outputs.at(-1).split('\n').filter(Boolean);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Returns a C source file whose `main` prints the value of each integer expression on its own line. */
export function createCProgram(headerNames, expressions) {
  const lines = [
    '#include <stdio.h>',
    ...headerNames.map((name) => `#include "${name}"`),
    'static void print_value(int is_positive, unsigned long long bits) {',
    '  if (is_positive) printf("%llu\\n", bits); else printf("%lld\\n", (long long)bits);',
    '}',
    'int main(void) {',
    ...expressions.map((expression) => `  print_value((${expression}) > 0, ${expression});`),
    '  return 0;',
    '}',
  ];
  return { name: 'main.c', text: `${lines.join('\n')}\n` };
}

/** Compiles `header` as C99 with warnings as errors, and returns the value of each expression as a bigint. */
export function evaluateCExpressions(header, expressions) {
  const files = [{ name: 'register.h', text: header }, createCProgram(['register.h'], expressions)];
  const compileCommand = ['cc', '-std=c99', ...C_WARNING_FLAGS, '-o', 'main', 'main.c'];
  return runToolchain(files, compileCommand, ['./main']).map(BigInt);
}
