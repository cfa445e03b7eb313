import { runTaskSync } from '../../tasks/runTask';
import type { ImportResult } from '../importResult';
import type { SvdDeviceIndex } from './indexSvdDevice';
import { listSvdRegisters } from './listSvdRegisters';

/** Resolves every register of one peripheral in `deviceIndex.peripherals`. */
export function parseSvdPeripheral(deviceIndex: SvdDeviceIndex, peripheralName: string): ImportResult {
  const peripheral = deviceIndex.peripherals.find(({ name }) => name === peripheralName);
  if (!peripheral) throw new RangeError(`peripheralName ${peripheralName} is not in deviceIndex.peripherals`);

  const listing = runTaskSync(listSvdRegisters(deviceIndex, peripheral));
  const resolvedRegisters = listing.entries.map((entry) => entry.resolveRegister());
  return {
    registers: resolvedRegisters.map(({ register }) => register),
    adjustments: [listing, ...resolvedRegisters].flatMap(({ adjustments }) => adjustments),
  };
}
