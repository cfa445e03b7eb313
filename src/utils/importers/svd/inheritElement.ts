import noop from 'lodash/noop';

import { intersectRanges, type BitRange } from '../../bits/bitRange';
import { formatCount } from '../../text/formatCount';
import { quoteText } from '../shortenText';
import { convertBitPosition, getBitPositionOverrides } from './bitPosition';
import { INDEX_PLACEHOLDER } from './dimension';
import type { SvdElement, SvdProperties } from './svdElement';

export function inheritProperties(own: SvdProperties, base: SvdProperties): SvdProperties {
  const isArray = (own.name ?? base.name)?.includes(INDEX_PLACEHOLDER);
  return { ...base, ...getBitPositionOverrides(own, base), dim: isArray ? base.dim : undefined, ...own };
}

/** An own child replaces the inherited child that has the same key. */
function getOverrideKey({ tagName, properties }: SvdElement): string | undefined {
  if (tagName === 'enumeratedValues') return properties.usage ?? 'read-write';
  return tagName === 'enumeratedValue' ? properties.value : properties.name;
}

function hasOverlap(ownFields: SvdElement[], inheritedFields: SvdElement[]): boolean {
  const listRanges = (fields: SvdElement[]): BitRange[] =>
    fields.flatMap(({ properties }) => convertBitPosition(properties, noop) ?? []);
  const ownRanges = listRanges(ownFields);
  return listRanges(inheritedFields).some((bitRange) =>
    ownRanges.some((ownRange) => intersectRanges(ownRange, bitRange)),
  );
}

function inheritChildren(element: SvdElement, base: SvdElement): void {
  const ownKeys = new Set(element.children.map(getOverrideKey));
  const inheritedChildren = base.children.filter((child) => !ownKeys.has(getOverrideKey(child)));

  // Arm's SVDConv adds a register's own fields to the inherited ones, while svd2rust replaces them all.
  // Only a file that is written for replacement has overlapping ones.
  if (element.tagName === 'register' && ownKeys.size > 0 && inheritedChildren.length > 0) {
    const baseName = quoteText(base.properties.name ?? '');
    if (hasOverlap(element.children, inheritedChildren)) {
      element.derivationMessage = `Its own fields replace those of ${baseName}, which they overlap.`;
      return;
    }
    element.derivationMessage = `Inherits ${formatCount(inheritedChildren.length, 'field')} from ${baseName}, beside its own.`;
  }

  // The first label of a value is the one kept, so own enumerated values precede inherited ones.
  const hasValues = element.tagName === 'field' || element.tagName === 'enumeratedValues';
  element.children = hasValues
    ? element.children.concat(inheritedChildren)
    : inheritedChildren.concat(element.children);
}

/** Merges `base`, which must be resolved, into `element`. */
export function inheritElement(element: SvdElement, base: SvdElement): void {
  element.derivationMessage = base.derivationMessage;
  element.properties = inheritProperties(element.properties, base.properties);
  inheritChildren(element, base);
}
