import type { ReportAdjustment } from '../../rawRegister';
import type { Constant } from '../constant';
import { removeLastWord } from '../macroNames';
import { getPointeeTypeName } from './addressMacros';
import { getPeripheralName } from './structMembers';

/** The base address macros of each peripheral, in source order. */
export type InstancesByPeripheral = Map<string, Constant[]>;

/** Records `UART_BASE`, and a pointer to a peripheral's struct such as `((UART_Type *)UART0_BASE)`. */
export function addInstance(instancesByPeripheral: InstancesByPeripheral, constant: Constant): void {
  const { name, value } = constant;
  const typeName = getPointeeTypeName(constant);
  if (value === null || (typeName === null && !name.endsWith('_BASE'))) return;
  const peripheralName = typeName === null ? removeLastWord(name) : getPeripheralName(typeName);
  const instances = instancesByPeripheral.get(peripheralName) ?? [];
  if (instances[0]?.value !== value) instances.push(constant);
  instancesByPeripheral.set(peripheralName, instances);
}

export function resolveOffset(
  offset: bigint,
  instances: readonly Constant[],
  report: ReportAdjustment,
): bigint {
  const [instance] = instances;
  if (!instance) {
    report('Its address is an offset: the header gives no base address.');
    return offset;
  }
  if (instances.length > 1)
    report(`Its address is in ${instance.name}, the first of ${instances.length} instances.`);
  instance.adjustmentMessages.forEach(report);
  instance.isUsed = true;
  return (instance.value ?? 0n) + offset;
}
