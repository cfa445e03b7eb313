import { subMinutes } from 'date-fns/subMinutes';

import { createField } from '../../src/utils/layout/createField';
import type { Field } from '../../src/utils/model/field';
import { enumerateChoices } from '../../src/utils/recipes/defineRecipe';
import { defineFields } from './defineFields';
import type { ProjectDefinition } from './defineProject';

const FIELDS = defineFields('dma-control', [
  ['COUNT', 31, 20, 'Items left to transfer.'],
  [
    'PRIORITY',
    17,
    16,
    'Arbitration level.',
    { choices: enumerateChoices('LOW', 'MEDIUM', 'HIGH', 'URGENT') },
  ],
  ['DONE', 15, 15, 'Set when COUNT reaches 0.', { access: 'W1C' }],
  ['ERR', 14, 14, 'Set on a bus error, which also clears EN.', { access: 'W1C' }],
  ['BURST', 11, 8, 'Items moved per bus request.', { choices: enumerateChoices('X1', 'X2', 'X4', 'X8') }],
  ['MODE', 6, 4, 'Transfer pacing.', { choices: enumerateChoices('IDLE', 'SLOW', 'NORMAL', 'FAST') }],
  ['DIR', 2, 1, 'Source and destination.', { choices: enumerateChoices('RX', 'TX', 'MEM_TO_MEM') }],
  ['EN', 0, 0, 'Starts the channel.'],
]);

function changeFields(changesByName: Record<string, Partial<Field>>): Field[] {
  return FIELDS.map((field) => ({ ...field, ...changesByName[field.name] }));
}

const REV_A_FIELDS = [
  ...changeFields({ MODE: { msb: 7, lsb: 5 }, BURST: { resetValue: '0x1' } }),
  createField({ id: 'dma-control-field-half', name: 'HALF', msb: 13, lsb: 13, access: 'W1C' }),
];

export const DMA_CONTROL: ProjectDefinition = {
  id: 'dma-control',
  name: 'DMA control',
  description: 'Control and status of one DMA channel. Set up the transfer first, then set EN.',
  groupName: 'DMA1',
  address: '0x40026000',
  symbolPrefix: 'DMA_CTRL',
  width: 32,
  fields: FIELDS,
  value: 0x20028333n,
  favorite: true,
  editedAt: subMinutes(Date.now(), 2),
  references: [
    { name: 'Transfer complete', value: 0x20028363n, check: 'current', baselineFields: REV_A_FIELDS },
    { name: 'After reset', value: 0n, check: 'current' },
    { name: 'Long burst', value: 0xfff00301n, check: 'stale' },
    { name: 'Bus fault', value: 0x00104003n },
  ],
  versions: [
    { name: 'First draft', value: 0n, fields: REV_A_FIELDS.filter((field) => field.access === 'RW') },
    { name: 'Rev A', value: 0x20028363n, fields: REV_A_FIELDS },
    { name: 'Rev B', fields: changeFields({ PRIORITY: { name: 'PRIO' } }) },
  ],
  reviews: [
    {
      title: 'Rev B sign-off',
      decisions:
        'MODE moves down to bits 6:4, which leaves bit 7 for a wider pacing field.\n\nHALF is removed. The driver polls COUNT instead.',
      checklist: [
        { text: 'Reset values match the RTL', done: true },
        { text: 'Driver clears DONE without touching ERR', done: true },
        { text: 'Capture a completed transfer on Rev B silicon', done: false },
      ],
    },
    {
      title: 'Interrupt flags',
      decisions: 'Both flags are write-1-to-clear, so one handler cannot lose the other’s event.',
      checklist: [{ text: 'Document the read-modify-write hazard', done: true }],
    },
  ],
};
