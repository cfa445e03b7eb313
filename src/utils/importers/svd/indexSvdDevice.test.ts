import { fc } from '../../../../test/support/arbitraries';
import {
  buildDeviceXml,
  buildFieldXml,
  buildPeripheralXml,
  buildRegisterXml,
  parseDeviceXml,
  parseRegistersXml,
} from '../../../../test/support/svdFactories';
import { indexSvdDevice } from './indexSvdDevice';
import { parseSvdPeripheral } from './parseSvdPeripheral';
import { CHUNK_LENGTH } from './xml/xmlDocument';

const REGISTER_XML = buildRegisterXml({}, buildFieldXml({ name: 'EN', bitRange: '[0:0]' }));
const DEVICE_XML = buildDeviceXml(
  {},
  buildPeripheralXml({}, REGISTER_XML),
  buildPeripheralXml({ name: 'Q' }),
);
const INERT_XML = '</registers></peripheral><peripheral><name>INERT</name></peripheral></device>';

function listNames(xml) {
  return indexSvdDevice(xml).peripherals.map((peripheral) => peripheral.name);
}

/** Returns `null` if every peripheral parses, and `undefined` for an error that has no message for the user. */
function getFailureMessage(xml) {
  try {
    const deviceIndex = indexSvdDevice(xml);
    deviceIndex.peripherals.forEach(({ name }) => parseSvdPeripheral(deviceIndex, name));
    return null;
  } catch (error) {
    return error.userMessage;
  }
}

describe('peripheral list', () => {
  test('has one entry for each member of an array', () => {
    const xml = buildDeviceXml(
      {},
      buildPeripheralXml({ name: 'UART%s', description: 'Port %s', dim: 2, dimIncrement: '0x400' }),
    );
    expect(indexSvdDevice(xml).peripherals).toMatchObject([
      { name: 'UART0', description: 'Port 0', baseAddress: 0x1000n },
      { name: 'UART1', description: 'Port 1', baseAddress: 0x1400n },
    ]);
  });

  test('shows the description that a derived peripheral inherits', () => {
    const xml = buildDeviceXml(
      {},
      buildPeripheralXml({ name: 'Q', derivedFrom: 'P' }),
      buildPeripheralXml({ description: 'Timer' }),
    );
    expect(indexSvdDevice(xml).peripherals[0].description).toBe('Timer');
  });

  test('keeps two peripherals that have one name', () => {
    expect(listNames(buildDeviceXml({}, buildPeripheralXml(), buildPeripheralXml()))).toEqual([
      'P',
      'P (alt)',
    ]);
  });

  test('lists the new name of a peripheral as an adjustment', () => {
    const xml = buildDeviceXml({}, buildPeripheralXml(), buildPeripheralXml({}, REGISTER_XML));
    expect(parseDeviceXml(xml, 'P (alt)').messages).toEqual([
      'The peripheral is named “P (alt)”: another has the same name.',
    ]);
  });
});

describe('well-formed XML', () => {
  const expectUnchangedResult = (xml) => {
    expect(listNames(xml)).toEqual(['P', 'Q']);
    expect(parseDeviceXml(xml)).toMatchObject({
      layouts: { P_R: 'EN[0:0]' },
      addresses: { P_R: '0x1000' },
      messages: [],
    });
  };

  test.each([
    `<!--${INERT_XML}-->`,
    `<!-->${INERT_XML}-->`,
    `<?tool ${INERT_XML}?>`,
    '<![CDATA[]]>',
    '<!-- <![CDATA[ -->',
  ])('%s changes nothing, wherever it is', (markup) => {
    for (const { index } of DEVICE_XML.slice(0, -1).matchAll(/>|0(?=x)/g)) {
      expectUnchangedResult(DEVICE_XML.slice(0, index + 1) + markup + DEVICE_XML.slice(index + 1));
    }
  });

  test.each([
    ['a byte order mark and a declaration', `\uFEFF<?xml version="1.0"?>\n${DEVICE_XML}`],
    ['CRLF line endings', DEVICE_XML.replaceAll('\n', '\r\n')],
    ['white space in tags', DEVICE_XML.replaceAll('>', '\n>')],
    ['white space around values', DEVICE_XML.replaceAll('>', '>\n ').replaceAll('<', '\t<')],
    ['a DOCTYPE', `<!DOCTYPE device [<!-- it's --><!ENTITY unused "${INERT_XML}">]>${DEVICE_XML}`],
    ['">" in an attribute', DEVICE_XML.replaceAll('<peripheral>', `<peripheral note='a/> "b"'>`)],
    [
      'tags in CDATA',
      DEVICE_XML.replaceAll('<name>', `<description><![CDATA[<!--${INERT_XML}]]></description><name>`),
    ],
    ['a name in CDATA', DEVICE_XML.replace('>P<', '><![CDATA[P]]><')],
    ['a character reference', DEVICE_XML.replace('>P<', '>&#x50;<')],
    ['empty elements', DEVICE_XML.replaceAll('<name>', '<description/><registers /><name>')],
    [
      'an interrupt before the name',
      DEVICE_XML.replaceAll('<peripheral>', '$&<interrupt><name>IRQ</name></interrupt>'),
    ],
    ['HTML tag names', DEVICE_XML.replace('<field>', '$&<link>manual</link><style>bold</style >')],
    ['a namespace prefix', DEVICE_XML.replace(/<\/?/g, '$&svd:').replace('>', ' xmlns:svd="urn:svd">')],
    ['names in another namespace', DEVICE_XML.replaceAll('</name>', '$&<v:name xmlns:v="urn:v">X</v:name>')],
    [
      'nested entities that hold markup',
      `<!DOCTYPE device [<!ENTITY r '${REGISTER_XML}'><!ENTITY all "&r;">]><!-- &none; -->` +
        DEVICE_XML.replace(REGISTER_XML, '&all;'),
    ],
    ['the size after the peripherals', DEVICE_XML.replace(/(<size>32<\/size>)([^]*<\/peripherals>)/, '$2$1')],
    [
      'peripherals in vendor extensions',
      DEVICE_XML.replace(
        /<(peripherals?|registers)>/g,
        `<vendorExtensions>${DEVICE_XML}</vendorExtensions>$&`,
      ),
    ],
  ])('is read with %s', (_, xml) => expectUnchangedResult(xml));

  test.each(['<!--', '<?', '</registers>'])('is read wherever a chunk of the text ends in %s', (markup) => {
    const xml = DEVICE_XML.replace('<fields>', `<!--${INERT_XML}--><?tool ${INERT_XML}?>$&`);
    for (let index = 0; index < markup.length; index++) {
      expectUnchangedResult(' '.repeat(100 * CHUNK_LENGTH - xml.lastIndexOf(markup) - index) + xml);
    }
  });

  test.each([
    ['a &lt; 5 µs', 'a < 5 µs'],
    ['a <![CDATA[&amp;]]> b', 'a &amp; b'],
    ['a\n      b', 'a b'],
    ['a\rb', 'a b'],
    ['a\\n b', 'a b'],
  ])('the description %j is read as %j', (description, expectedDescription) => {
    expect(parseRegistersXml(buildRegisterXml({ description })).registers[0].description).toBe(
      expectedDescription,
    );
  });
});

describe('invalid input', () => {
  test('a file that is cut at any offset is reported as incomplete', () => {
    const xml = DEVICE_XML.replace('<fields>', '<!-- note --><![CDATA[ ]]>$&');
    const messages = Array.from({ length: xml.length - 1 }, (_, index) =>
      getFailureMessage(xml.slice(0, index + 1)),
    );
    expect([...new Set(messages)]).toEqual([
      'This SVD file is incomplete: it ends before its closing </device> tag. Download or copy it again.',
    ]);
  });

  test.each([
    [
      '<!DOCTYPE html><html></html>',
      'This isn’t a CMSIS-SVD file: its root element is “html”, not “device”.',
    ],
    ['', 'This isn’t a CMSIS-SVD file: it has no “device” element.'],
    [buildDeviceXml(), 'This SVD file has no peripherals.'],
    [DEVICE_XML.replace('</registers>', ''), 'The XML element at line 4 has a missing or mismatched tag.'],
    [
      `<!DOCTYPE device [<!ENTITY port SYSTEM "port.xml">]>${DEVICE_XML.replace('>P<', '>&port;<')}`,
      'The XML entity “&port;” isn’t defined in this file. Replace it with its text, then import the file again.',
    ],
    [
      `<!DOCTYPE device [<!ENTITY port "&port;&port;">]>${DEVICE_XML.replace('>P<', '>&port;<')}`,
      'The XML entity “&port;” expands to too much text. Replace it with its text, then import the file again.',
    ],
    [
      DEVICE_XML.replace('>R<', '>Sets the <style> bit<'),
      'The XML element at line 5 has a missing or mismatched tag.',
    ],
  ])('input %# is refused with its cause', (xml, expectedMessage) => {
    expect(getFailureMessage(xml)).toBe(expectedMessage);
  });

  test('text over 100 MB is refused', () => {
    expect(getFailureMessage(' '.repeat(100_000_001))).toBe(
      'This file is too large. The limit for an SVD file is 100 MB.',
    );
  });

  test('malformed fields affect only their own register', () => {
    const malformedXml = buildRegisterXml({ name: 'BAD' }, buildFieldXml({ description: 'a <b> c' }));
    expect(parseRegistersXml(malformedXml, REGISTER_XML)).toMatchObject({
      layouts: { P_BAD: '', P_R: 'EN[0:0]' },
      messages: ['Fields skipped. The XML element at line 6 has a missing or mismatched tag.'],
    });
  });

  test('a corrupted file is parsed or refused with a message for the user', () => {
    const replacement = fc.constantFrom('', '<', '>', '"', '/', '-1', '<!', '<?', '<a b="', '9'.repeat(30));
    fc.assert(
      fc.property(fc.nat(DEVICE_XML.length), fc.nat(20), replacement, (offset, length, text) => {
        expect(
          getFailureMessage(DEVICE_XML.slice(0, offset) + text + DEVICE_XML.slice(offset + length)),
        ).toBeDefined();
      }),
      { numRuns: 1000 },
    );
  });
});
