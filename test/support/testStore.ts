import { serializeWorkspace } from '../../src/redux/persistence/serializeWorkspace';
import { openStore } from '../../src/redux/store';
import { createFakeServices, restartServices } from './fakeServices';

/** Puts `workspace` into a fake storage without recording an operation. */
export function seedStorage(storage, workspace) {
  for (const [key, value] of Object.entries(serializeWorkspace(workspace))) storage.entries.set(key, value);
}

/** Opens the real store on fake services, after seeding their storage with `workspace` if it is given. */
export async function openTestStore(workspace = null, services = createFakeServices()) {
  if (workspace) seedStorage(services.storage, workspace);
  const { status, store, damagedRecords = [] } = await openStore(services);
  if (!store) throw new Error(`openStore returned status ${status}: ${JSON.stringify(damagedRecords)}`);
  return { store, services };
}

/** Opens the store of the next launch, as if the process were killed now. */
export function restartTestStore(services) {
  return openTestStore(null, restartServices(services));
}
