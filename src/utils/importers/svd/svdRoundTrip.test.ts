import {
  createDisjointRangesArbitrary,
  createValueArbitrary,
  fc,
  widthArbitrary,
} from '../../../../test/support/arbitraries';
import { buildRegister } from '../../../../test/support/layoutFactories';
import { getFieldWidth } from '../../bits/bitRange';
import { formatHex } from '../../bits/formatValue';
import { generateSvd } from '../../exporters/code/generateSvd';
import { createField } from '../../layout/createField';
import { sortFields } from '../../layout/sortFields';
import { ACCESS_KINDS } from '../../model/access';
import { indexSvdDevice } from './indexSvdDevice';
import { parseSvdPeripheral } from './parseSvdPeripheral';

const identifierArbitrary = fc.stringMatching(/^[A-Z_][A-Z0-9_]{0,8}$/);
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1 }),
  fc.constantFrom('</field>', '<!--', ']]>', '&amp;', '01'),
);

function createFieldArbitrary(bitRange) {
  const value = createValueArbitrary(getFieldWidth(bitRange)).map((number) => formatHex(number));
  return fc
    .record({
      name: identifierArbitrary,
      description: textArbitrary,
      access: fc.constantFrom(...ACCESS_KINDS),
      resetValue: fc.option(value),
      choices: fc.uniqueArray(fc.record({ value, label: textArbitrary }), {
        maxLength: 4,
        selector: (choice) => choice.value,
      }),
    })
    .map(({ name, ...properties }) =>
      createField({ ...properties, ...bitRange, name: `${name}_${bitRange.lsb}` }),
    );
}

const registerArbitrary = widthArbitrary.chain((width) =>
  fc
    .tuple(
      createDisjointRangesArbitrary(width).chain((bitRanges) =>
        fc.tuple(...bitRanges.map(createFieldArbitrary)),
      ),
      fc.record({
        name: textArbitrary,
        groupName: fc.option(textArbitrary),
        address: createValueArbitrary(64).map((address) => formatHex(address)),
      }),
    )
    .map(([fields, metadata]) => buildRegister(width, fields, metadata)),
);

function getSvdContent({ width, address, fields }) {
  return {
    width,
    address,
    fields: sortFields(fields).map(({ name, lsb, msb, access, resetValue, choices }) => ({
      name,
      lsb,
      msb,
      access,
      resetValue,
      choiceValues: choices.map((choice) => choice.value).sort(),
    })),
  };
}

test('an exported register imports with its names, bits, access, resets and choice values', () => {
  fc.assert(
    fc.property(registerArbitrary, (register) => {
      const deviceIndex = indexSvdDevice(generateSvd(register));
      const { registers } = parseSvdPeripheral(deviceIndex, deviceIndex.peripherals[0].name);
      expect(registers.map(getSvdContent)).toEqual([getSvdContent(register)]);
    }),
  );
});
