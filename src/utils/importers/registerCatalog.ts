import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { formatHex } from '../bits/formatValue';
import { runTaskSync, type Task } from '../tasks/runTask';
import { memoizeTask, visitItems } from '../tasks/taskSteps';
import { formatCount } from '../text/formatCount';
import { getNaturalSortKey } from '../text/getNaturalSortKey';
import type { ImportResult } from './importResult';
import type { RegisterEntry, RegisterListing } from './registerListing';
import type { SvdDeviceIndex } from './svd/indexSvdDevice';
import { listSvdRegisters } from './svd/listSvdRegisters';

/** One peripheral of an SVD file, or all the registers of a header or table. */
export type CatalogGroup = {
  name: string;
  description: string;
  address: string | null;
  /** Every call returns the same entries, so an entry's identity can mark it as selected. */
  listRegisters: () => Task<RegisterListing>;
};

/** The registers of one source, in the same shape for every format. `summary` reads "42 peripherals". */
export type RegisterCatalog = {
  summary: string;
  groups: CatalogGroup[];
  /** Present if the source is a header or table with exactly one register. */
  soleRegisterListing?: RegisterListing;
};

/** Sorts the peripherals by name, since their order in a file is often arbitrary. */
export function createSvdCatalog(deviceIndex: SvdDeviceIndex): RegisterCatalog {
  return {
    summary: formatCount(deviceIndex.peripherals.length, 'peripheral'),
    groups: sortBy(deviceIndex.peripherals, ({ name }) => getNaturalSortKey(name)).map((peripheral) => ({
      name: peripheral.name,
      description: peripheral.description,
      address: peripheral.baseAddress === null ? null : formatHex(peripheral.baseAddress),
      listRegisters: memoizeTask(() => listSvdRegisters(deviceIndex, peripheral)),
    })),
  };
}

function* listParsedRegisters({ registers, adjustments }: ImportResult): Task<RegisterListing> {
  const unclaimedAdjustments = new Map(
    Object.entries(groupBy(adjustments, ({ registerName }) => registerName)),
  );
  const entries: RegisterEntry[] = [];
  yield* visitItems(registers, (register) => {
    const normalizedRegister = { register, adjustments: unclaimedAdjustments.get(register.name) ?? [] };
    unclaimedAdjustments.delete(register.name);
    entries.push({ metadata: register, resolveRegister: () => normalizedRegister });
  });
  return { entries, adjustments: [...unclaimedAdjustments.values()].flat() };
}

/** `formatName`, such as "C header", names the catalog's only group. */
export function createParsedCatalog(formatName: string, result: ImportResult): RegisterCatalog {
  const listRegisters = memoizeTask(() => listParsedRegisters(result));
  return {
    summary: formatCount(result.registers.length, 'register'),
    groups: [{ name: formatName, description: '', address: null, listRegisters }],
    soleRegisterListing: result.registers.length === 1 ? runTaskSync(listRegisters()) : undefined,
  };
}
