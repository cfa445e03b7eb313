import { UserFacingError } from '../../errors/UserFacingError';
import { MAX_SVD_SIZE_BYTES } from '../../model/limits';
import { runTaskSync, type Task } from '../../tasks/runTask';
import { formatByteSize } from '../../text/byteSize';
import { createUniqueName } from '../../text/names';
import { quoteText } from '../shortenText';
import { listInstances, substituteIndex } from './dimension';
import { inheritProperties } from './inheritElement';
import { loadDevice } from './loadElements';
import { MAX_DERIVATION_DEPTH } from './resolveElement';
import { getDescription, type SvdElement, type SvdProperties } from './svdElement';
import { parseSvdNumber } from './svdNumber';

/** Beyond this many peripherals, arrays are no longer expanded. */
const MAX_EXPANDED_PERIPHERAL_COUNT = 4096;

export type SvdPeripheral = {
  /** Unique within the device. Each member of a peripheral array has its own entry. */
  name: string;
  description: string;
  baseAddress: bigint | null;
  element: SvdElement;
  adjustmentMessages: string[];
};

export type SvdDeviceIndex = { device: SvdElement; peripherals: SvdPeripheral[] };

export function assertSvdSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_SVD_SIZE_BYTES) return;
  throw new UserFacingError(
    `sizeBytes must be at most ${MAX_SVD_SIZE_BYTES}, received ${sizeBytes}`,
    `This file is too large. The limit for an SVD file is ${formatByteSize(MAX_SVD_SIZE_BYTES)}.`,
  );
}

/** Follows `derivedFrom` for the properties alone. `resolveElement` would also load the registers. */
function getListedProperties(
  element: SvdElement,
  elementsByName: Map<string | null, SvdElement>,
): SvdProperties {
  let { properties } = element;
  let base = elementsByName.get(element.derivedFrom);
  for (let depth = 0; base && depth < MAX_DERIVATION_DEPTH; depth++) {
    properties = inheritProperties(properties, base.properties);
    base = elementsByName.get(base.derivedFrom);
  }
  return properties;
}

/** Lists the members of a peripheral array, or the peripheral itself, and adds their names to `usedNames`. */
function expandPeripheral(
  element: SvdElement,
  properties: SvdProperties,
  usedNames: Set<string>,
): SvdPeripheral[] {
  const baseAddress = parseSvdNumber(properties.baseAddress);
  const adjustmentMessages: string[] = [];
  const instances = listInstances(properties, MAX_EXPANDED_PERIPHERAL_COUNT - usedNames.size, (message) =>
    adjustmentMessages.push(message),
  );
  return instances.map((instance) => {
    const name = createUniqueName(instance.name || 'PERIPHERAL', usedNames, 'alt');
    usedNames.add(name);
    const renameCause = instance.name ? 'another has the same name' : 'it has no name';
    return {
      name,
      description: substituteIndex(getDescription(properties), instance.indexText),
      baseAddress: baseAddress === null ? null : baseAddress + instance.offset,
      element,
      adjustmentMessages:
        name === instance.name
          ? adjustmentMessages
          : [...adjustmentMessages, `The peripheral is named ${quoteText(name)}: ${renameCause}.`],
    };
  });
}

export function* createSvdIndexTask(text: string): Task<SvdDeviceIndex> {
  assertSvdSize(text.length);
  const device = yield* loadDevice(text);
  if (device.children.length === 0) {
    throw new UserFacingError('device has no peripheral elements', 'This SVD file has no peripherals.');
  }

  const elementsByName = new Map(device.children.map((element) => [element.properties.name ?? '', element]));
  const usedNames = new Set<string>();
  const peripherals: SvdPeripheral[] = [];
  for (const element of device.children) {
    peripherals.push(...expandPeripheral(element, getListedProperties(element, elementsByName), usedNames));
    yield 1;
  }
  return { device, peripherals };
}

/** Lists the peripherals of an SVD file without parsing their registers. */
export function indexSvdDevice(text: string): SvdDeviceIndex {
  return runTaskSync(createSvdIndexTask(text));
}
