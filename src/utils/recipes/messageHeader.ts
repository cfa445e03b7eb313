import { defineRecipe, enumerateChoices, reserveBits } from './defineRecipe';

export const MESSAGE_HEADER_RECIPE = defineRecipe({
  id: 'recipe-message-header',
  name: 'Message header',
  description: 'First word of a packet, sent big-endian. Reset values are the defaults for a new message.',
  width: 32,
  fields: [
    {
      name: 'VERSION',
      msb: 31,
      lsb: 29,
      resetValue: '0x1',
      description: 'Protocol version. A receiver drops a version that it does not know.',
    },
    {
      name: 'TYPE',
      msb: 28,
      lsb: 26,
      resetValue: '0x0',
      description: 'Meaning of the payload. Values 6 and 7 are reserved.',
      choices: enumerateChoices('DATA', 'COMMAND', 'RESPONSE', 'ACK', 'NACK', 'HEARTBEAT'),
    },
    {
      name: 'QOS',
      msb: 25,
      lsb: 24,
      resetValue: '0x0',
      description: 'Delivery guarantee requested by the sender. Value 3 is reserved.',
      choices: enumerateChoices('AT_MOST_ONCE', 'AT_LEAST_ONCE', 'EXACTLY_ONCE'),
    },
    {
      name: 'SEQUENCE',
      msb: 23,
      lsb: 16,
      resetValue: '0x0',
      description:
        'Increments with each new packet and wraps from 255 to 0. A retransmission keeps its number.',
    },
    {
      name: 'MORE',
      msb: 15,
      lsb: 15,
      resetValue: '0x0',
      description: 'Another fragment of this message follows.',
    },
    { name: 'ENC', msb: 14, lsb: 14, resetValue: '0x0', description: 'The payload is encrypted.' },
    reserveBits(13, 12),
    {
      name: 'LENGTH',
      msb: 11,
      lsb: 0,
      resetValue: '0x0',
      description: 'Payload length in bytes, without this header and the CRC.',
    },
  ],
});
