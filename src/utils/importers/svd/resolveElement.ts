import noop from 'lodash/noop';

import type { Task } from '../../tasks/runTask';
import { quoteText } from '../shortenText';
import { listInstances, MAX_ARRAY_LENGTH } from './dimension';
import { inheritElement } from './inheritElement';
import { loadChildren } from './loadElements';
import type { SvdElement } from './svdElement';

/** Bounds the recursion through bases that are themselves derived. */
export const MAX_DERIVATION_DEPTH = 64;

/** The elements whose bases are being looked up. Reaching one of them again is a cycle. */
type DerivationChain = readonly SvdElement[];

/** An array named `CH[%s]` can be referenced as written, as `CH` or by a member, `CH[0]`. */
function isArrayNamed({ properties }: SvdElement, name: string): boolean {
  if (properties.dim === undefined) return false;
  if (properties.name?.replace(/\[%s\]|%s/, '') === name) return true;
  return listInstances(properties, MAX_ARRAY_LENGTH, noop).some((instance) => instance.name === name);
}

function* findByPath(
  scope: SvdElement,
  path: string[],
  chain: DerivationChain,
): Task<SvdElement | undefined> {
  const derivedElement = chain[chain.length - 1];
  let element: SvdElement | undefined = scope;
  for (const name of path) {
    yield* resolveElement(element, chain);
    const children: SvdElement[] = element.children;
    element =
      children.find((child) => child.properties.name === name && child !== derivedElement) ??
      children.find((child) => child !== derivedElement && isArrayNamed(child, name));
    if (!element) return undefined;
  }
  return element.tagName === derivedElement?.tagName ? element : undefined;
}

/** A reference to enumerated values is qualified only as far as needed, so `path` can start at any depth. */
function* findInDescendants(
  scope: SvdElement,
  path: string[],
  chain: DerivationChain,
): Task<SvdElement | undefined> {
  const [name = ''] = path;
  // Without this check, one missing name would parse the whole file.
  const { document, sourceRange } = scope;
  if (sourceRange && !document.text.slice(sourceRange.start, sourceRange.end).includes(name))
    return undefined;

  yield* loadChildren(scope);
  const isCandidate = scope.children.some((child) => child.properties.name === name);
  let base = isCandidate ? yield* findByPath(scope, path, chain) : undefined;
  for (const child of scope.children) {
    // An inherited child is searched under the element that defines it.
    if (child.parent === scope && child.tagName !== 'enumeratedValues') {
      base ??= yield* findInDescendants(child, path, chain);
    }
  }
  return base;
}

/** Searches from the innermost scope outwards. */
function* findBase(
  element: SvdElement,
  path: string[],
  chain: DerivationChain,
): Task<SvdElement | undefined> {
  const strategies = element.tagName === 'enumeratedValues' ? [findByPath, findInDescendants] : [findByPath];
  for (const findInScope of strategies) {
    for (let scope = element.parent; scope; scope = scope.parent) {
      const base = yield* findInScope(scope, path, chain);
      if (base) return base;
    }
  }
  return undefined;
}

/** Loads the children of `element` and merges in the base that its `derivedFrom` names. */
export function* resolveElement(element: SvdElement, chain: DerivationChain = []): Task<void> {
  if (element.deferredTags.length > 0) yield* loadChildren(element);
  const reference = element.derivedFrom;
  if (reference === null || chain.includes(element) || chain.length === MAX_DERIVATION_DEPTH) return;

  const extendedChain = [...chain, element];
  const base = yield* findBase(element, reference.split('.'), extendedChain);
  if (base) yield* resolveElement(base, extendedChain);
  // Another task resolved the element while this one was suspended.
  if (element.derivedFrom === null) return;

  element.derivedFrom = null;
  if (base?.derivedFrom !== null) {
    const cause = base
      ? 'the derivedFrom references form a cycle or are too deep'
      : 'the file doesn’t define it';
    element.derivationMessage = `Nothing is inherited from ${quoteText(reference)}: ${cause}.`;
    return;
  }
  inheritElement(element, base);
}
