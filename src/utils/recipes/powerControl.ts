import { defineRecipe, enumerateChoices, reserveBits } from './defineRecipe';

export const POWER_CONTROL_RECIPE = defineRecipe({
  id: 'recipe-power-control',
  name: 'Power control',
  description: 'Sleep depth, core voltage and brown-out supervision.',
  width: 8,
  fields: [
    {
      name: 'BOF',
      msb: 7,
      lsb: 7,
      access: 'W1C',
      resetValue: '0x0',
      description:
        'The supply fell below the brown-out threshold. Only a power-on reset or writing 1 clears it.',
    },
    {
      name: 'BOD_EN',
      msb: 6,
      lsb: 6,
      resetValue: '0x1',
      description: 'Keeps the brown-out detector running.',
    },
    {
      name: 'VCORE',
      msb: 5,
      lsb: 4,
      resetValue: '0x2',
      description: 'Core regulator output. Raise it before raising the clock.',
      choices: enumerateChoices('0V9', '1V0', '1V1', '1V2'),
    },
    reserveBits(3, 3),
    { name: 'RETAIN', msb: 2, lsb: 2, resetValue: '0x1', description: 'Keeps SRAM powered in STANDBY.' },
    {
      name: 'SLEEP',
      msb: 1,
      lsb: 0,
      resetValue: '0x0',
      description: 'State entered on the next wait-for-interrupt instruction.',
      choices: enumerateChoices('IDLE', 'STOP', 'STANDBY', 'SHUTDOWN'),
    },
  ],
});
