import { flushPromises } from '../../../test/support/flushPromises';
import { buildProjectBundle, buildVersion, buildWorkspace } from '../../../test/support/recordFactories';
import { openTestStore, restartTestStore } from '../../../test/support/testStore';
import { editLayout } from '../layout/editLayout';
import { projectsDeleted } from '../workspaceActions';
import { selectIsSaveBannerVisible, selectSaveStatus } from './saveStatusSelectors';
import { retrySave, saveWorkspace } from './saveThunks';

let store;
let services;

beforeEach(async () => {
  jest.useFakeTimers();
  const bundles = [
    buildProjectBundle({ fields: ['MODE[6:4]'], versions: [buildVersion()] }),
    buildProjectBundle({ id: 'project-2' }),
  ];
  ({ store, services } = await openTestStore(buildWorkspace({ bundles })));
});

afterEach(() => jest.clearAllTimers());

const setValue = (currentValue) => store.dispatch(editLayout('project-1', { currentValue }));
const getStoredValue = () => JSON.parse(services.storage.entries.get('projects:project-1')).currentValue;
const getWriteCount = () => services.storage.getWriteOperations().length;
const getSaveStatus = () => selectSaveStatus(store.getState());
const isBannerVisible = () => selectIsSaveBannerVisible(store.getState());

async function emitAppStatus(status) {
  services.appState.emitStatus(status);
  await flushPromises();
}

async function exhaustRetries() {
  services.storage.isWriteFailing = true;
  setValue('0x1');
  await jest.advanceTimersByTimeAsync(60_000);
}

describe('autosave', () => {
  test('writes nothing while nothing changes', async () => {
    await jest.advanceTimersByTimeAsync(60_000);
    await emitAppStatus('background');

    expect(getWriteCount()).toBe(0);
    expect(getSaveStatus()).toBe('saved');
  });

  test('writes once, 500 ms after the last edit', async () => {
    setValue('0x1');
    await jest.advanceTimersByTimeAsync(400);
    setValue('0x2');
    await jest.advanceTimersByTimeAsync(490);
    expect(getWriteCount()).toBe(0);

    await jest.advanceTimersByTimeAsync(20);
    expect(getWriteCount()).toBe(1);
    expect(getStoredValue()).toBe('0x2');
  });

  test('writes within 5 s during continuous editing', async () => {
    for (const digit of '123456789ABCD') {
      setValue(`0x${digit}`);
      await jest.advanceTimersByTimeAsync(400);
    }

    expect(getStoredValue()).toBe('0xD');
  });

  test('writes only the changed record and the schema version', async () => {
    setValue('0x1');
    await store.dispatch(saveWorkspace());

    expect(services.storage.getWriteOperations()).toEqual([
      { method: 'setMany', keys: ['schemaVersion', 'projects:project-1'] },
    ]);
  });

  test.each(['inactive', 'background'])('saves without timers when the app becomes %s', async (status) => {
    setValue('0x1');
    await emitAppStatus(status);

    expect(getStoredValue()).toBe('0x1');
  });

  test('saves a change made in the background without timers', async () => {
    await emitAppStatus('background');
    setValue('0x1');
    await flushPromises();

    expect(getStoredValue()).toBe('0x1');
  });

  test('removes the keys of a deleted project at the next launch', async () => {
    store.dispatch(projectsDeleted({ projectIds: ['project-1'] }));
    await store.dispatch(saveWorkspace());
    const { storage } = (await restartTestStore(services)).services;
    await flushPromises();

    expect([...storage.entries.keys()]).toEqual(['schemaVersion', 'projects:project-2', 'fields:project-2']);
  });
});

describe('a slow write', () => {
  let finishWrite;

  beforeEach(async () => {
    services.storage.beforeOperation = jest
      .fn()
      .mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));
    setValue('0x1');
    await jest.advanceTimersByTimeAsync(510);
    setValue('0x2');
  });

  test('does not replace a newer one', async () => {
    await jest.advanceTimersByTimeAsync(510);
    finishWrite();
    await flushPromises();

    expect(getStoredValue()).toBe('0x2');
  });

  test('does not report a later edit as saved', async () => {
    finishWrite();
    await flushPromises();

    expect(getStoredValue()).toBe('0x1');
    expect(getSaveStatus()).toBe('saving');
  });
});

describe('a failed write', () => {
  test('makes saveWorkspace reject, on the second call too', async () => {
    services.storage.isWriteFailing = true;
    setValue('0x1');

    await expect(store.dispatch(saveWorkspace())).rejects.toThrow('setMany failed');
    await expect(store.dispatch(saveWorkspace())).rejects.toThrow('setMany failed');
    expect(getSaveStatus()).toBe('failed');
  });

  test('is retried while the user stays in the app', async () => {
    services.storage.beforeOperation = jest.fn().mockRejectedValueOnce(new Error('database is locked'));
    setValue('0x1');
    await jest.advanceTimersByTimeAsync(1_010);

    expect(getStoredValue()).toBe('0x1');
    expect(getSaveStatus()).toBe('saved');
  });

  test('is retried on return to the app', async () => {
    services.storage.isWriteFailing = true;
    setValue('0x1');
    await emitAppStatus('background');
    services.storage.isWriteFailing = false;
    await emitAppStatus('active');

    expect(getStoredValue()).toBe('0x1');
  });

  test('shows the banner after the fifth attempt', async () => {
    services.storage.isWriteFailing = true;
    setValue('0x1');
    await jest.advanceTimersByTimeAsync(7_900);
    expect([getWriteCount(), isBannerVisible()]).toEqual([4, false]);

    await jest.advanceTimersByTimeAsync(200);
    expect([getWriteCount(), isBannerVisible()]).toEqual([5, true]);
  });

  test('is not retried by a timer or on return after the fifth attempt', async () => {
    await exhaustRetries();
    await emitAppStatus('active');

    expect(getWriteCount()).toBe(5);
  });

  test('keeps the banner when Retry fails', async () => {
    await exhaustRetries();

    expect(await store.dispatch(retrySave())).toBe(false);
    expect(isBannerVisible()).toBe(true);
  });

  test.each([
    ['Retry', () => store.dispatch(retrySave())],
    ['leaving the app', () => emitAppStatus('background')],
    ['an edit of another project', () => store.dispatch(editLayout('project-2', { name: 'Status' }))],
  ])('is saved by %s after the fifth attempt', async (_trigger, triggerSave) => {
    await exhaustRetries();
    services.storage.isWriteFailing = false;
    await triggerSave();
    await jest.advanceTimersByTimeAsync(510);

    expect(getStoredValue()).toBe('0x1');
    expect(isBannerVisible()).toBe(false);
  });
});

test('the save status is "saving" from the action that makes a change', () => {
  const statuses = [];
  store.subscribe(() => statuses.push(getSaveStatus()));
  setValue('0x1');
  setValue('0x2');

  expect(statuses).toEqual(['saving', 'saving']);
});
