import mapValues from 'lodash/mapValues';
import omitBy from 'lodash/omitBy';

import { selectRegisterValue } from '../../src/redux/layout/layoutSelectors';
import { serializeWorkspace } from '../../src/redux/persistence/serializeWorkspace';
import { selectQuarantinedRecordCount } from '../../src/redux/recovery/rawData';
import VERSION_1_RECORDS from '../fixtures/workspace-v1.json';
import { createFakeServices } from '../support/fakeServices';
import { openTestStore } from '../support/testStore';

// The fixture is what version 1 left on users' phones. If a test here fails, add a migration; never edit the file.

const PROJECT_ID = '01a2c7e0-5b40-7000-8000-000000000001';

async function openFixture(replacedRecords = {}) {
  jest.useFakeTimers();
  const services = createFakeServices();
  for (const [key, record] of Object.entries({ ...VERSION_1_RECORDS, ...replacedRecords })) {
    services.storage.entries.set(key, JSON.stringify(record));
  }
  return (await openTestStore(null, services)).store.getState();
}

describe('a version 1 workspace', () => {
  test('opens with every property of every record', async () => {
    const { workspace } = await openFixture();
    const expectedRecords = omitBy(
      VERSION_1_RECORDS,
      (record, key) => record === null || /^(schemaVersion|corrupt:)/.test(key),
    );

    expect(mapValues(serializeWorkspace(workspace), (value) => JSON.parse(value))).toMatchObject(
      expectedRecords,
    );
  });

  test('keeps all 64 bits of a value', async () => {
    const state = await openFixture();

    expect(selectRegisterValue(state, PROJECT_ID)).toBe(0xbf800000f38a5a13n);
  });

  test('opens with the draft of a reference in place of a field', async () => {
    const form = { name: 'Cold st', rawValue: 'F38', expected: { MODE: '' } };
    const draft = { kind: 'reference', ownerId: PROJECT_ID, referenceId: null, form };

    expect((await openFixture({ draft })).workspace.draft).toMatchObject(draft);
  });

  test('keeps its quarantined record', async () => {
    expect(selectQuarantinedRecordCount(await openFixture())).toBe(1);
  });
});
