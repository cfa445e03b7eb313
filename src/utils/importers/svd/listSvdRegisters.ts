import { UserFacingError } from '../../errors/UserFacingError';
import type { Task } from '../../tasks/runTask';
import { formatInteger } from '../../text/formatCount';
import { assembleRegister, normalizeMetadata } from '../normalizeRegister';
import type { RawAdjustment } from '../rawRegister';
import type { RegisterListing } from '../registerListing';
import { listInstances, MAX_ARRAY_LENGTH, substituteIndex } from './dimension';
import type { SvdDeviceIndex, SvdPeripheral } from './indexSvdDevice';
import { resolveElement } from './resolveElement';
import { inheritDefaults, resolveLayout, type RegisterDefaults } from './resolveLayout';
import { getDescription, type SvdElement } from './svdElement';
import { parseSvdNumber } from './svdNumber';

// Arrays and derived clusters multiply, so a small file can describe an unbounded number of registers.
const MAX_INSTANCE_COUNT = 100_000;
const MAX_CLUSTER_DEPTH = 32;

/** One instance of a peripheral, cluster or register, with everything that it passes on to its children. */
type Scope = {
  element: SvdElement;
  /** The instance names from the outermost cluster to `element`. */
  path: readonly string[];
  indexText: string | null;
  address: bigint | null;
  defaults: RegisterDefaults;
  /** The product of the lengths of the arrays on `path`. */
  copyCount: number;
  adjustmentMessages: readonly string[];
};

type Traversal = {
  peripheral: SvdPeripheral;
  listing: RegisterListing;
  usedNames: Set<string>;
  instanceCount: number;
};

function getRegisterName({ peripheral, usedNames }: Traversal, { element, path }: Scope): string {
  const { prependToName = '', appendToName = '' } = peripheral.element.properties;
  const localName = prependToName + path.join('_') + appendToName;
  const prefix = `${peripheral.name}_`;
  const name = localName.startsWith(prefix) ? localName : prefix + localName;
  const { alternateGroup } = element.properties;
  return alternateGroup !== undefined && usedNames.has(name) ? `${name}_${alternateGroup}` : name;
}

function addRegister(traversal: Traversal, scope: Scope): void {
  const { element, address, defaults } = scope;
  const adjustments = scope.adjustmentMessages.map((message): RawAdjustment => ({
    fieldName: null,
    message,
  }));
  if (address === null) {
    adjustments.push({
      fieldName: null,
      message: 'Address skipped: a baseAddress or addressOffset isn’t a number.',
    });
  }
  const rawMetadata = {
    name: getRegisterName(traversal, scope),
    description: substituteIndex(getDescription(element.properties), scope.indexText),
    groupName: traversal.peripheral.name,
    address,
  };
  const metadata = normalizeMetadata(rawMetadata, traversal.usedNames, adjustments);
  traversal.usedNames.add(metadata.name);
  traversal.listing.entries.push({
    metadata,
    resolveRegister: () => {
      const resolvedLayout = resolveLayout(element, defaults);
      return assembleRegister(
        metadata,
        resolvedLayout.layout,
        adjustments.concat(resolvedLayout.adjustments),
      );
    },
  });
}

function listChildScopes(parent: Scope, element: SvdElement): Scope[] {
  const { properties } = element;
  const adjustmentMessages = parent.adjustmentMessages.concat(element.derivationMessage ?? []);
  const instances = listInstances(properties, MAX_ARRAY_LENGTH / parent.copyCount, (message) =>
    adjustmentMessages.push(message),
  );
  if (properties.name === undefined) adjustmentMessages.push(`The ${element.tagName} has no name.`);

  const addressOffset = parseSvdNumber(properties.addressOffset);
  const defaults = inheritDefaults(properties, parent.defaults);
  return instances.map(({ name, indexText, offset }) => ({
    element,
    path: parent.path.concat(name || element.tagName.toUpperCase()),
    indexText: indexText ?? parent.indexText,
    address:
      parent.address === null || addressOffset === null ? null : parent.address + addressOffset + offset,
    defaults,
    copyCount: parent.copyCount * instances.length,
    adjustmentMessages,
  }));
}

function assertWithinLimits({ peripheral, instanceCount }: Traversal, clusterDepth: number): void {
  if (instanceCount <= MAX_INSTANCE_COUNT && clusterDepth <= MAX_CLUSTER_DEPTH) return;
  throw new UserFacingError(
    `instanceCount ${instanceCount} or clusterDepth ${clusterDepth} exceeds its limit in ${peripheral.name}`,
    clusterDepth > MAX_CLUSTER_DEPTH
      ? `${peripheral.name} nests clusters more than ${MAX_CLUSTER_DEPTH} deep.`
      : `${peripheral.name} has more than ${formatInteger(MAX_INSTANCE_COUNT)} registers and clusters.`,
  );
}

function* visitScope(traversal: Traversal, scope: Scope): Task<void> {
  if (scope.element.children.length === 0) {
    const registerName = [traversal.peripheral.name, ...scope.path].join('_');
    scope.adjustmentMessages.forEach((message) =>
      traversal.listing.adjustments.push({ registerName, fieldName: null, message }),
    );
  }

  for (const element of scope.element.children) {
    const isCluster = element.tagName === 'cluster';
    // Listing a register that is not derived leaves its fields unparsed.
    if (isCluster || element.derivedFrom !== null) yield* resolveElement(element);

    const childScopes = listChildScopes(scope, element);
    traversal.instanceCount += childScopes.length;
    assertWithinLimits(traversal, scope.path.length);
    for (const childScope of childScopes) {
      if (isCluster) yield* visitScope(traversal, childScope);
      else addRegister(traversal, childScope);
      yield 0;
    }
  }
}

/** Lists the registers of `peripheral` in document order, with arrays and clusters expanded. */
export function* listSvdRegisters(
  { device }: SvdDeviceIndex,
  peripheral: SvdPeripheral,
): Task<RegisterListing> {
  const { element } = peripheral;
  yield* resolveElement(element);

  const listing: RegisterListing = { entries: [], adjustments: [] };
  yield* visitScope(
    { peripheral, listing, usedNames: new Set(), instanceCount: 0 },
    {
      element,
      path: [],
      indexText: null,
      address: peripheral.baseAddress,
      defaults: inheritDefaults(element.properties, device.properties),
      copyCount: 1,
      adjustmentMessages: peripheral.adjustmentMessages.concat(element.derivationMessage ?? []),
    },
  );
  return listing;
}
