import { createNote, type RawAdjustment } from '../../rawRegister';
import { getPointeeTypeName } from '../constants/addressMacros';
import type { Constant } from '../constants/constant';
import { removeLastWord } from '../constants/macroNames';
import { getPeripheralName } from '../registers/structMembers';

/** The base address macros of each peripheral, in source order. */
export type InstancesByPeripheral = Map<string, Constant[]>;

/**
 * Records `UART_BASE`, and a pointer to a peripheral's struct such as `((UART_Type *)UART0_BASE)`. Pointers take
 * precedence: ST's `FLASH_BASE` is the address of the flash memory, and not of its registers.
 */
export function addInstance(instancesByPeripheral: InstancesByPeripheral, constant: Constant): void {
  const { name, value, notation } = constant;
  if (value === null || (notation !== 'pointer' && !name.endsWith('_BASE'))) return;
  const isPointer = notation === 'pointer';
  const peripheralName = isPointer ? getPeripheralName(getPointeeTypeName(constant)) : removeLastWord(name);
  const instances = instancesByPeripheral.get(peripheralName);
  if (!instances || (isPointer && instances[0]?.notation !== 'pointer')) {
    instancesByPeripheral.set(peripheralName, [constant]);
  } else if (isPointer && instances[0]?.value !== value) {
    instances.push(constant);
  }
}

/** Adds the address of the first of `instances` to `offset`. */
export function resolveOffset(
  offset: bigint,
  instances: readonly Constant[],
  adjustments: RawAdjustment[],
): bigint {
  const [instance] = instances;
  if (!instance) {
    adjustments.push(createNote('Its address is an offset: the header gives no base address.'));
    return offset;
  }
  if (instances.length > 1) {
    adjustments.push(
      createNote(`Its address is in ${instance.name}, the first of ${instances.length} instances.`),
    );
  }
  for (const message of instance.adjustmentMessages) adjustments.push({ fieldName: null, message });
  instance.isUsed = true;
  return (instance.value ?? 0n) + offset;
}
