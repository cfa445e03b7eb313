import { fc } from '../../../../../test/support/arbitraries';
import { createCProgram, runToolchain } from '../../../../../test/support/toolchain';
import { evaluateExpression } from './evaluateExpression';

test.each([
  ['010', 8n],
  ['0b101', 5n],
  ["0xFFFF'0000", 0xffff0000n],
  ['0x20000000000001ULL', 9007199254740993n],
  ['1 << 31', 0x80000000n],
  ['1UL << 40', 0x10000000000n],
  ['~0U >> 28', 0xfn],
  ['(uint8_t)~0x0F', 0xf0n],
  ['(unsigned long long) 3 << 62', 0xc000000000000000n],
  ['-1 < 0U', 0n],
  ['1 | 2 << 1 + 1', 9n],
  ['*(volatile uint32_t *)(0x4000 + 4)', 0x4004n],
])('%s evaluates to %s', (expression, expected) => {
  expect(evaluateExpression(expression).value).toBe(expected);
});

test.each([
  ['1 / 0', 'divides by zero'],
  ['1 << 32', 'shifts a 32-bit value by 32'],
  ['1 << -1', 'shifts a 32-bit value by -1'],
  ['0x10000000000000000', 'doesn’t fit in 64 bits'],
  ['09', 'isn’t an integer constant'],
  ['1.5', 'isn’t an integer constant'],
  ['(1 +', 'isn’t an integer constant'],
  ['2 ** 99', 'isn’t an integer constant'],
  ['process.exit(1)', 'isn’t an integer constant'],
])('%s fails because it %s', (expression, expectedFailure) => {
  expect(evaluateExpression(expression).failure).toBe(expectedFailure);
});

test('random expressions evaluate as the C compiler evaluates them', () => {
  const literal = fc
    .tuple(
      fc.constantFrom('0', '1', '017', '0xFF', '0x8000', '2147483647', '0x80000000', '0xFFFFFFFF'),
      fc.constantFrom('', 'U', 'LL', 'ull'),
    )
    .map((parts) => parts.join(''));
  const prefix = fc.constantFrom('~', '-', '!', '(unsigned char)', '(short)', '(unsigned)', '(long long)');
  const operator = fc.constantFrom('+', '-', '*', '&', '|', '^', '<', '==', '&&');
  const suffix = fc.constantFrom('<< 1', '<< 31', '>> 4', '/ 3', '% 7');
  const { expression } = fc.letrec((tie) => ({
    expression: fc.oneof(
      { maxDepth: 4 },
      literal,
      fc.tuple(prefix, tie('expression')).map((parts) => parts.join(' ')),
      fc.tuple(tie('expression'), operator, tie('expression')).map((parts) => parts.join(' ')),
      fc.tuple(tie('expression'), suffix).map((parts) => `(${parts.join(' ')})`),
    ),
  }));
  const expressions = fc.sample(expression, 500);
  const unsignedExpressions = expressions.map(
    (text) => `(sizeof(${text}) == 8 ? ~0ULL : (1ULL << sizeof(${text}) % 8 * 8) - 1) & (${text})`,
  );

  const compiledValues = runToolchain(
    [createCProgram([], unsignedExpressions)],
    ['cc', '-w', '-fwrapv', '-o', 'main', 'main.c'],
    ['./main'],
  );

  expect(expressions.map((text) => `${text} = ${evaluateExpression(text).value}`)).toEqual(
    expressions.map((text, index) => `${text} = ${compiledValues[index]}`),
  );
});
