import { createFakeServices } from '../../../test/support/fakeServices';
import { buildProjectBundle, buildWorkspace } from '../../../test/support/recordFactories';
import { openTestStore } from '../../../test/support/testStore';
import { exportQuarantinedRecords, exportRawData, selectQuarantinedRecordCount } from './rawData';

test('exportRawData sends the readable values unchanged and lists the other keys', async () => {
  const services = createFakeServices();
  services.storage.entries.set('projects:a', '{"name":"Zähler').set('fields:a', 'x'.repeat(3_000_000));

  expect(await exportRawData(services, 'share')).toEqual({ status: 'completed', unreadableKeyCount: 1 });
  expect(JSON.parse(services.share.sharedFiles[0].text)).toEqual({
    format: 'maskwork-raw-data',
    entries: { 'projects:a': '{"name":"Zähler' },
    unreadableKeys: ['fields:a'],
  });
});

test('exportRawData sends no file when nothing is readable', async () => {
  const services = createFakeServices();
  services.storage.isReadFailing = true;

  await expect(exportRawData(services, 'share')).rejects.toMatchObject({
    userMessage: 'Nothing could be read from storage. Restart the phone and try again.',
  });
  expect(services.share.sharedFiles).toEqual([]);
});

test('quarantined records stay exportable, without the rest of the workspace', async () => {
  const services = createFakeServices();
  services.storage.entries.set('corrupt:2027-01-04T09:00:00.000Z:versions:a', '{"id"');
  const { store } = await openTestStore(buildWorkspace({ bundles: [buildProjectBundle()] }), services);
  await store.dispatch(exportQuarantinedRecords('picker'));

  expect(selectQuarantinedRecordCount(store.getState())).toBe(1);
  expect(JSON.parse(services.filePicker.savedFiles[0].text).entries).toEqual({
    'corrupt:2027-01-04T09:00:00.000Z:versions:a': '{"id"',
  });
});
