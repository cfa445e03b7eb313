import { defineRecipe, enumerateChoices } from './defineRecipe';

export const SENSOR_STATUS_RECIPE = defineRecipe({
  id: 'recipe-sensor-status',
  name: 'Sensor status',
  description: 'Latest reading and conversion state of a digital temperature sensor.',
  width: 16,
  fields: [
    {
      name: 'TEMP',
      msb: 15,
      lsb: 4,
      access: 'RO',
      description: 'Temperature in two’s complement, 1/16 °C per step. Undefined until RDY is first set.',
      numberFormat: { encoding: 'signed', scale: '0.0625', valueOffset: '0', unit: '°C' },
    },
    {
      name: 'STATE',
      msb: 3,
      lsb: 2,
      access: 'RO',
      resetValue: '0x0',
      description: 'State of the converter.',
      choices: enumerateChoices('IDLE', 'CONVERT', 'DONE', 'FAULT'),
    },
    {
      name: 'OVF',
      msb: 1,
      lsb: 1,
      access: 'RC',
      resetValue: '0x0',
      description: 'Overrun: a reading was overwritten before it was read. Reading this register clears it.',
    },
    {
      name: 'RDY',
      msb: 0,
      lsb: 0,
      access: 'RO',
      resetValue: '0x0',
      description: 'TEMP holds a completed conversion.',
    },
  ],
});
