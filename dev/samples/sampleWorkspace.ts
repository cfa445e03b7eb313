import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import type { NumberFormat } from '../../src/utils/model/field';
import type { Template } from '../../src/utils/model/template';
import type { Workspace } from '../../src/utils/model/workspace';
import { enumerateChoices } from '../../src/utils/recipes/defineRecipe';
import { GPIO_RECIPE } from '../../src/utils/recipes/gpio';
import { SERIAL_FRAME_RECIPE } from '../../src/utils/recipes/serialFrame';
import { defineFields } from './defineFields';
import { defineProject, type ProjectDefinition } from './defineProject';
import { DMA_CONTROL } from './dmaControl';
import { combineProjectBundles } from './generateWorkspace';

const CELSIUS_FORMAT: NumberFormat = { encoding: 'signed', scale: '0.0625', valueOffset: '0', unit: '°C' };

const THERMAL_STATUS: ProjectDefinition = {
  id: 'thermal-status',
  name: 'Thermal status',
  description: 'Result and state of the on-die temperature sensor.',
  groupName: null,
  address: null,
  symbolPrefix: 'THERMAL_STATUS',
  width: 16,
  value: 0xe709n,
  favorite: true,
  editedAt: subHours(Date.now(), 1),
  fields: defineFields('thermal-status', [
    ['TEMP', 15, 4, 'Last conversion.', { access: 'RO', resetValue: null, numberFormat: CELSIUS_FORMAT }],
    [
      'STATE',
      3,
      2,
      'Converter state.',
      { access: 'RO', choices: enumerateChoices('IDLE', 'CONVERT', 'DONE') },
    ],
    ['OVF', 1, 1, 'A result was overwritten before it was read.', { access: 'RC' }],
    ['RDY', 0, 0, 'TEMP holds a new result.', { access: 'RO' }],
  ]),
  references: [{ name: 'Cold chamber', value: 0xe709n, check: 'current' }],
};

const PAGE_TABLE_ENTRY: ProjectDefinition = {
  id: 'page-table-entry',
  name: 'Page table entry',
  description: 'Maps one 4 KiB page.',
  groupName: null,
  address: null,
  symbolPrefix: 'PTE',
  width: 64,
  value: 0x80000001a3f5c867n,
  editedAt: subDays(Date.now(), 1),
  fields: defineFields('page-table-entry', [
    ['NX', 63, 63, 'Forbids instruction fetches.'],
    ['PKEY', 62, 59, 'Protection key.'],
    ['FRAME', 51, 12, 'Physical frame number.'],
    ['AVL', 11, 9, 'Free for the kernel to use.'],
    ['G', 8, 8, 'Stays in the TLB when the address space changes.'],
    ['D', 6, 6, 'The page was written.'],
    ['A', 5, 5, 'The page was accessed.'],
    ['US', 2, 2, 'Allows user-mode access.'],
    ['RW', 1, 1, 'Allows writes.'],
    ['P', 0, 0, 'The page is present.'],
  ]),
};

const POWER_CONTROL: ProjectDefinition = {
  id: 'power-control',
  name: 'Power control',
  description: 'Sleep depth, core voltage and brown-out supervision.',
  groupName: null,
  address: '0x40007000',
  symbolPrefix: 'PWR_CTRL',
  width: 8,
  value: 0xa9n,
  editedAt: subDays(Date.now(), 5),
  fields: defineFields('power-control', [
    ['BOD_EN', 7, 7, 'Keeps the brown-out detector running.', { resetValue: '0x1' }],
    ['VCORE', 6, 4, 'Core regulator output.', { choices: enumerateChoices('0V9', '1V0', '1V1', '1V2') }],
    ['RETAIN', 3, 3, 'Keeps SRAM powered in STANDBY.'],
    ['SLEEP', 2, 0, 'State entered on sleep.', { choices: enumerateChoices('IDLE', 'STOP', 'STANDBY') }],
  ]),
};

const TIMER_CONTROL: ProjectDefinition = {
  id: 'timer-control',
  name: 'Timer control',
  description: '',
  groupName: null,
  address: null,
  symbolPrefix: 'TIMER_CTRL',
  width: 8,
  value: 0n,
  editedAt: subDays(Date.now(), 12),
  fields: defineFields('timer-control', [
    ['MODE', 6, 4, 'Counting mode.'],
    ['PRESCALE', 1, 0, 'Divides the input clock by a power of two.', { resetValue: '0x5' }],
    ['READY', 6, 6, 'The counter has loaded its period.', { access: 'RO' }],
  ]),
};

const HOUSE_GPIO: Template = {
  ...GPIO_RECIPE,
  id: 'house-gpio',
  name: 'House GPIO',
  description: 'The pin configuration that all our boards share.',
  builtIn: false,
  favorite: true,
  createdAt: subDays(Date.now(), 20).toISOString(),
  updatedAt: subDays(Date.now(), 3).toISOString(),
};

export function createSampleWorkspace(): Workspace {
  const definitions = [DMA_CONTROL, THERMAL_STATUS, PAGE_TABLE_ENTRY, POWER_CONTROL, TIMER_CONTROL];
  const workspace = combineProjectBundles(definitions.map(defineProject));
  return {
    ...workspace,
    templates: { [HOUSE_GPIO.id]: HOUSE_GPIO },
    preferences: { ...workspace.preferences, favoriteRecipeIds: [SERIAL_FRAME_RECIPE.id] },
  };
}
