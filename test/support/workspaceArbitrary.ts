import { ACCESS_KINDS } from '../../src/utils/model/access';
import { verifyReferenceStatus } from '../../src/utils/references/recheckReference';
import { createValueArbitrary, fc, widthArbitrary } from './arbitraries';
import { buildProjectBundle, buildWorkspace } from './recordFactories';

const FIELD_IDS = ['field-0', 'field-1', 'field-2', 'field-3'];

const createRecordArbitrary = (properties) => fc.record(properties, { noNullPrototype: true });
const createListArbitrary = (item) => fc.array(item, { maxLength: 3 });
const createHexArbitrary = (bitCount) =>
  createValueArbitrary(bitCount).map((value) => `0x${value.toString(16).toUpperCase()}`);

const character = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom('a', ' ', '"', '\\', '\n', '\r', '\0', '\u2028', '\uFEFF', '\uFFFD', '\uD800'),
);
const text = fc.string({ unit: character, maxLength: 10 });
const name = fc.oneof(fc.constant('Control'), fc.string({ unit: character, minLength: 1, maxLength: 30 }));
const identifier = fc.stringMatching(/^[A-Z][A-Z0-9_]{0,8}$/);
const hex = createHexArbitrary(64);
const bitIndex = fc.integer({ min: 0, max: 63 });
const timestamp = fc
  .integer({ min: 0, max: 2 ** 31 - 1 })
  .map((seconds) => new Date(seconds * 1_000).toISOString());

const timestamps = { createdAt: timestamp, updatedAt: timestamp };
const mapping = { id: fc.constantFrom(...FIELD_IDS), name: identifier, lsb: bitIndex, msb: bitIndex };
const metadata = {
  description: text,
  groupName: fc.option(name),
  address: fc.option(hex),
  symbolPrefix: identifier,
};

const field = createRecordArbitrary({
  ...mapping,
  description: text,
  color: fc.stringMatching(/^#[0-9A-F]{6}$/),
  access: fc.constantFrom(...ACCESS_KINDS),
  resetValue: fc.option(hex),
  choices: createListArbitrary(createRecordArbitrary({ value: hex, label: name })),
  numberFormat: fc.option(
    createRecordArbitrary({
      encoding: fc.constantFrom('unsigned', 'signed', 'float'),
      scale: fc.constantFrom('1', '0.0625', '-2.5'),
      valueOffset: fc.constantFrom('0', '-40'),
      unit: text,
    }),
  ),
});

/** Field ids come from a small set, so snapshots and baselines share some of them with the current fields. */
function createLayoutArbitrary(properties) {
  return widthArbitrary.chain((width) =>
    createRecordArbitrary({
      ...properties,
      width: fc.constant(width),
      currentValue: createHexArbitrary(width),
      fields: fc.uniqueArray(field, { selector: ({ id }) => id, maxLength: FIELD_IDS.length }),
    }),
  );
}

const reference = createRecordArbitrary({
  name,
  rawValue: hex,
  expected: fc.dictionary(identifier, hex, { maxKeys: 3, noNullPrototype: true }),
  baselineMappings: createListArbitrary(createRecordArbitrary(mapping)),
  lastStatus: fc.constantFrom('unchecked', 'pass', 'fail', 'stale'),
  lastCheckedAt: fc.option(timestamp),
  mismatches: createListArbitrary(
    createRecordArbitrary({ fieldName: identifier, expected: hex, actual: fc.option(hex) }),
  ),
});

const version = createRecordArbitrary({
  name,
  createdAt: timestamp,
  snapshot: createLayoutArbitrary(metadata),
});

const review = createRecordArbitrary({
  ...timestamps,
  title: name,
  decisions: text,
  checklist: createListArbitrary(createRecordArbitrary({ text, done: fc.boolean() })),
  linkCount: fc.nat(3),
});

const project = createLayoutArbitrary({
  ...timestamps,
  ...metadata,
  name,
  favorite: fc.boolean(),
  sourceTemplateId: fc.constantFrom(null, 'template-0', 'template-1'),
  references: createListArbitrary(reference),
  versions: createListArbitrary(version),
  reviews: createListArbitrary(review),
});

const template = createLayoutArbitrary({
  ...timestamps,
  name,
  description: text,
  builtIn: fc.constant(false),
  favorite: fc.boolean(),
});

function assignIds(records, prefix) {
  return records.map((record, index) => ({ ...record, id: `${prefix}-${index}` }));
}

function linkRecords({ id, references, versions, reviews, ...properties }) {
  const linkedReferences = assignIds(references, `${id}-reference`).map((record) =>
    verifyReferenceStatus(record, properties),
  );
  return buildProjectBundle({
    ...properties,
    id,
    references: linkedReferences,
    versions: assignIds(versions, `${id}-version`),
    reviews: assignIds(reviews, `${id}-review`).map(({ linkCount, ...reviewProperties }) => ({
      ...reviewProperties,
      referenceIds: linkedReferences.slice(0, linkCount).map((linkedReference) => linkedReference.id),
    })),
  });
}

/** Generates projects and templates with any stored value, layout mistakes and repeated names included. */
export const workspaceArbitrary = fc
  .tuple(createListArbitrary(project), createListArbitrary(template))
  .filter(([projects, templates]) => projects.length + templates.length > 0)
  .map(([projects, templates]) =>
    buildWorkspace({
      bundles: assignIds(projects, 'project').map(linkRecords),
      templates: assignIds(templates, 'template'),
    }),
  );
