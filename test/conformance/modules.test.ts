import { getFileStem } from '../../src/utils/exporters/fileStem';
import { runToolchain } from '../support/toolchain';
import { exportSources, generateFiles } from './exportSources';
import { findMismatches, formatArgumentList, probes } from './probes';

const moduleNames = exportSources.map(({ register }) => getFileStem(register));

function formatExpression(probe, pathSeparator) {
  return getFileStem(probe.register) + pathSeparator + probe.memberName + formatArgumentList(probe);
}

describe('Rust', () => {
  const rustFlags = ['--edition=2021', '-Dwarnings'];
  const libraryLines = ['#![no_std]', ...moduleNames.map((name) => `pub mod ${name};`)];
  const libraryFiles = [...generateFiles('rust'), { name: 'registers.rs', text: libraryLines.join('\n') }];

  test('the modules build in a no_std crate without warnings and compute what the app computes', () => {
    const programLines = [
      'static RESULTS: &[i128] = &[',
      ...probes.map((probe) => `registers::${formatExpression(probe, '::')} as i128,`),
      '];',
      'fn main() { for result in RESULTS { println!("{}", result); } }',
    ];
    const outputLines = runToolchain(
      [...libraryFiles, { name: 'main.rs', text: programLines.join('\n') }],
      ['rustc', ...rustFlags, '--crate-type=lib', 'registers.rs'],
      ['rustc', ...rustFlags, '--extern=registers=libregisters.rlib', 'main.rs'],
      ['./main'],
    );
    expect(findMismatches(outputLines)).toEqual([]);
  });

  test('no description becomes a documentation test', () => {
    const outputLines = runToolchain(libraryFiles, ['rustdoc', ...rustFlags, '--test', 'registers.rs']);
    expect(outputLines[0]).toBe('running 0 tests');
  });
});

describe('Python', () => {
  test('the modules import without warnings and compute what the app computes', () => {
    const programLines = [
      ...moduleNames.map((name) => `import ${name}`),
      ...probes.map((probe) => `print(${formatExpression(probe, '.')})`),
    ];
    const files = [...generateFiles('python'), { name: 'main.py', text: programLines.join('\n') }];
    expect(findMismatches(runToolchain(files, ['python3', '-W', 'error', 'main.py']))).toEqual([]);
  });
});
