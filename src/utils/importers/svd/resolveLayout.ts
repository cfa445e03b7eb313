import type { Layout } from '../../model/register';
import { normalizeLayout } from '../normalizeLayout';
import type { RawAdjustment } from '../rawRegister';
import { convertLayout } from './convertLayout';
import type { SvdElement, SvdProperties } from './svdElement';

/** The properties that a device, peripheral or cluster sets for the registers in it. `width` is the bus width. */
export type RegisterDefaults = Pick<SvdProperties, 'width' | 'size' | 'access' | 'resetValue' | 'resetMask'>;

type ResolvedLayout = { defaultsKey: string; layout: Layout; adjustments: RawAdjustment[] };

/** The members of an array, and derived peripherals, share one register element and so one layout. */
const layoutCache = new WeakMap<SvdElement, ResolvedLayout>();

export function inheritDefaults(own: SvdProperties, outer: RegisterDefaults): RegisterDefaults {
  return {
    width: outer.width,
    size: own.size ?? outer.size,
    access: own.access ?? outer.access,
    resetValue: own.resetValue ?? outer.resetValue,
    resetMask: own.resetMask ?? outer.resetMask,
  };
}

export function resolveLayout(register: SvdElement, defaults: RegisterDefaults): ResolvedLayout {
  const defaultsKey = Object.values(defaults).join();
  const cachedLayout = layoutCache.get(register);
  if (cachedLayout?.defaultsKey === defaultsKey) return cachedLayout;

  const adjustments: RawAdjustment[] = [];
  const rawLayout = convertLayout(register, { ...defaults, ...register.properties }, adjustments);
  const resolvedLayout = { defaultsKey, layout: normalizeLayout(rawLayout, adjustments), adjustments };
  layoutCache.set(register, resolvedLayout);
  return resolvedLayout;
}
