import { C_LITERAL_SUFFIXES } from '../../src/utils/exporters/code/cSyntax';
import { C_WARNING_FLAGS, createCProgram, runToolchain } from '../support/toolchain';
import { generateFiles } from './exportSources';
import { findMismatches, formatArgumentList, probes } from './probes';

const HOST_COMPILERS = [
  'gcc -std=c99',
  'g++ -x c++ -std=c++11',
  'clang -std=c99',
  'clang++ -x c++ -std=c++11',
];
const CROSS_COMPILERS = [
  'arm-none-eabi-gcc -std=c99 -mcpu=cortex-m0 -mthumb',
  'avr-gcc -std=c99 -mmcu=atmega328p',
];

const headers = generateFiles('c_header');
const headerNames = headers.map(({ name }) => name);

const expressions = probes.map((probe) => {
  const { symbolPrefix, width } = probe.register;
  return `${symbolPrefix}_${probe.macroName}${formatArgumentList(probe, C_LITERAL_SUFFIXES[width])}`;
});

function createCompileCommand(compiler, ...flags) {
  return [...compiler.split(' '), ...C_WARNING_FLAGS, ...flags, '-o', 'main', 'main.c'];
}

/** The most negative value has no literal in C. */
function formatLiteral(value) {
  return value < 0n ? `(${value + 1n}LL - 1)` : `${value}ULL`;
}

/** A cross compiler's output cannot run here, so the compiler evaluates each probe, as the size of an array. */
function createStaticAssertions() {
  const assertions = probes.map(
    ({ expected }, index) =>
      `typedef char probe_${index}[${expressions[index]} == ${formatLiteral(expected)} ? 1 : -1];`,
  );
  const lines = [...headerNames.map((name) => `#include "${name}"`), ...assertions];
  return { name: 'main.c', text: `${lines.join('\n')}\n` };
}

function createReferenceTestFiles() {
  const testFiles = generateFiles('c_test');
  const testNames = testFiles.map(({ name }) => name);
  const calls = testNames.map((name) => name.replace('_test.c', '_check_references()'));
  return [...headers, ...testFiles, createCProgram(testNames, calls)];
}

describe.each(HOST_COMPILERS)('%s', (compiler) => {
  test('the headers compile without warnings and compute what the app computes', () => {
    const files = [...headers, createCProgram(headerNames, expressions)];
    expect(findMismatches(runToolchain(files, createCompileCommand(compiler), ['./main']))).toEqual([]);
  });

  test('the reference tests compile without warnings and report 0 failures', () => {
    const compileCommand = createCompileCommand(compiler, '-DOMIT_MAIN');
    expect(runToolchain(createReferenceTestFiles(), compileCommand, ['./main'])).toEqual(
      headers.map(() => '0'),
    );
  });
});

describe.each(CROSS_COMPILERS)('%s', (compiler) => {
  test('the headers compile without warnings and evaluate to what the app computes', () => {
    expect(
      runToolchain([...headers, createStaticAssertions()], createCompileCommand(compiler, '-c')),
    ).toEqual([]);
  });

  test('the reference tests compile without warnings', () => {
    const compileCommand = createCompileCommand(compiler, '-DOMIT_MAIN', '-c');
    expect(runToolchain(createReferenceTestFiles(), compileCommand)).toEqual([]);
  });
});
