import { buildField, buildRegister } from '../../../../test/support/layoutFactories';
import { createDiagramRows } from './diagramRows';
import { drawTextDiagram } from './drawTextDiagram';
import { generateSvgDiagram } from './generateSvgDiagram';

const FIFO_FLAGS = ['RX_FIFO_OVERRUN[1]', 'RX_FIFO_UNDERRUN[0]'];

function getLaneLabels(width, fields) {
  return createDiagramRows(buildRegister(width, fields), 8).map(({ lanes }) =>
    lanes.map((lane) => lane.map(({ label }) => label)),
  );
}

function findSvgTexts(svg, pattern) {
  return [...svg.matchAll(/<text x="(\d+)"([^>]*)>([^<]*)</g)]
    .map(([, x, attributes, text]) => ({ text, x: Number(x), isRotated: attributes.includes('rotate') }))
    .filter(({ text }) => pattern.test(text));
}

test('a field that spans rows is labelled with its own bits in each', () => {
  expect(getLaneLabels(16, ['COUNT[11:4]'])).toEqual([[['', 'COUNT[7:4]']], [['COUNT[3:0]', '']]]);
});

test('an overlapping field gets a second lane', () => {
  expect(getLaneLabels(8, ['DATA[7:0]', 'READY[0]'])).toEqual([[['DATA'], ['', 'READY']]]);
});

test('the text diagram wraps long names without abbreviating them', () => {
  expect(drawTextDiagram(buildRegister(8, ['MODE[7:4]', ...FIFO_FLAGS])).split('\n')).toEqual([
    '    7        6        5        4        3        2        1        0',
    '+-----------------------------------+-----------------+--------+--------+',
    '|               MODE                |                 |RX_FIFO_|RX_FIFO_|',
    '|                                   |                 |OVERRUN |UNDERRUN|',
    '+-----------------------------------+-----------------+--------+--------+',
  ]);
});

test('the text diagram widens its bits to keep a word whole', () => {
  expect(drawTextDiagram(buildRegister(8, ['IMPRECISERR[0]']))).toContain('|IMPRECISERR|');
});

test('the SVG rotates long names of adjacent flags, each whole and centered in its own bit', () => {
  expect(findSvgTexts(generateSvgDiagram(buildRegister(8, FIFO_FLAGS)), /FIFO/)).toEqual([
    { text: 'RX_FIFO_OVERRUN', x: 410, isRotated: true },
    { text: 'RX_FIFO_UNDERRUN', x: 462, isRotated: true },
  ]);
});

test('the SVG shows all of a 100-character flag name', () => {
  const svg = generateSvgDiagram(buildRegister(8, [`${'Q'.repeat(100)}[0]`]));

  expect(findSvgTexts(svg, /Q/).map(({ text }) => text.length)).toEqual([34, 34, 32]);
});

test('the SVG marks each bit whose reset is unknown', () => {
  const svg = generateSvgDiagram(buildRegister(8, [buildField('HI[7:2]', { resetValue: '0x0' }), 'LO[1:0]']));

  expect(findSvgTexts(svg, /^x$/).map(({ x }) => x)).toEqual([410, 462]);
});

test('the SVG escapes the register name', () => {
  expect(generateSvgDiagram(buildRegister(8, [], { name: '<script>&' }))).toContain(
    '<title>&lt;script&gt;&amp;</title>',
  );
});
