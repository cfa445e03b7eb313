import { defineRecipe, enumerateChoices, reserveBits } from './defineRecipe';

export const SERIAL_FRAME_RECIPE = defineRecipe({
  id: 'recipe-serial-frame',
  name: 'Serial frame',
  description:
    'Frame format of an asynchronous serial port. Resets to 8 data bits, no parity and 1 stop bit.',
  width: 16,
  fields: [
    {
      name: 'BREAK',
      msb: 15,
      lsb: 15,
      access: 'WO',
      resetValue: '0x0',
      description: 'Write 1 to send a break after the current frame. Writing 0 has no effect.',
    },
    reserveBits(14, 12),
    {
      name: 'FLOW',
      msb: 11,
      lsb: 10,
      resetValue: '0x0',
      description: 'Hardware flow control lines in use.',
      choices: enumerateChoices('NONE', 'RTS', 'CTS', 'RTS_CTS'),
    },
    {
      name: 'INVERT',
      msb: 9,
      lsb: 9,
      resetValue: '0x0',
      description: 'Inverts TX and RX, so that the line idles low.',
    },
    {
      name: 'ORDER',
      msb: 8,
      lsb: 8,
      resetValue: '0x0',
      description: 'Order of the data bits on the wire.',
      choices: enumerateChoices('LSB_FIRST', 'MSB_FIRST'),
    },
    {
      name: 'STOP',
      msb: 7,
      lsb: 6,
      resetValue: '0x0',
      description: 'Stop bits sent. The receiver checks only the first. Value 3 is reserved.',
      choices: enumerateChoices('ONE', 'ONE_AND_HALF', 'TWO'),
    },
    {
      name: 'PARITY',
      msb: 5,
      lsb: 3,
      resetValue: '0x0',
      description: 'Parity bit that follows the data bits. Values 5 to 7 are reserved.',
      choices: enumerateChoices('NONE', 'EVEN', 'ODD', 'MARK', 'SPACE'),
    },
    {
      name: 'WORD_LEN',
      msb: 2,
      lsb: 0,
      resetValue: '0x3',
      description: 'Data bits per frame, without parity. Values 5 to 7 are reserved.',
      choices: enumerateChoices('5_BITS', '6_BITS', '7_BITS', '8_BITS', '9_BITS'),
    },
  ],
});
