import { getChoices, getField, getLayouts } from '../../../../test/support/importSummaries';
import { parseCHeader } from './parseCHeader';

// Each header describes an invented pump controller in the conventions of one vendor.

test('TI style mixes plain flags with masks and shifted choices', () => {
  const result = parseCHeader(`
#define PUMP_O_LINE        0x0000002C  // Line control
// The following are defines for the bit fields in the PUMP_O_LINE register.
#define PUMP_LINE_PURGE    0x00000080  // Purge the line
#define PUMP_LINE_BORE_M   0x00000060  // Pipe size
#define PUMP_LINE_BORE_5   0x00000000  // 5 mm
#define PUMP_LINE_BORE_8   0x00000060  // 8 mm
#define PUMP_LINE_BORE_EN  0x00000001`);
  expect(getLayouts(result)).toEqual({ PUMP_LINE: 'PURGE[7] BORE[6:5] BORE_EN[0]' });
  expect(getChoices(result, 'BORE')).toBe('0x0=5 mm 0x3=8 mm');
  expect(result.registers[0]).toMatchObject({ width: 32, address: '0x2C', description: 'Line control' });
});

describe('Pico SDK style', () => {
  const result = parseCHeader(`
// ==========
// Register    : PUMP_LEVEL_H
// Description : High level
#define PUMP_LEVEL_H_OFFSET _u(0x00000008)
#define PUMP_LEVEL_H_BITS   _u(0x00000061)
#define PUMP_LEVEL_H_RESET  _u(0x00000040)
// ----------
// Field       : PUMP_LEVEL_H_ALARM
// Description : Alarm state of the
//               upper float.
#define PUMP_LEVEL_H_ALARM_RESET      _u(0x2)
#define PUMP_LEVEL_H_ALARM_BITS       _u(0x00000060)
#define PUMP_LEVEL_H_ALARM_MSB        _u(6)
#define PUMP_LEVEL_H_ALARM_LSB        _u(5)
#define PUMP_LEVEL_H_ALARM_ACCESS     "RO"
#define PUMP_LEVEL_H_ALARM_VALUE_FULL _u(0x3)
#define PUMP_LEVEL_H_RAW_RESET "-"
#define PUMP_LEVEL_H_RAW_MSB   _u(0)
#define PUMP_LEVEL_H_RAW_LSB   _u(0)
// Register    : PUMP_COUNT
#define PUMP_COUNT_OFFSET _u(0x0000000c)
#define PUMP_COUNT_BITS   _u(0x000000ff)
#define PUMP_COUNT_RESET  _u(0x00000005)
#define PUMP_COUNT_MSB    _u(7)
#define PUMP_COUNT_LSB    _u(0)`);

  test('macros give the access, reset value and choices', () => {
    expect(getField(result, 'ALARM')).toMatchObject({
      msb: 6,
      lsb: 5,
      access: 'RO',
      resetValue: '0x2',
      description: 'Alarm state of the upper float.',
    });
    expect(getChoices(result, 'ALARM')).toBe('0x3=FULL');
  });

  test('the row of an OTP register is its address', () => {
    const { registers } = parseCHeader(
      '// Register : OTP_LOCK\n#define OTP_LOCK_ROW _u(0x38)\n#define OTP_LOCK_KEY_BITS _u(0x3)',
    );
    expect(registers).toMatchObject([{ name: 'OTP_LOCK', address: '0x38', fields: [{ name: 'KEY' }] }]);
  });

  test('the reset value of a field that an excerpt omits is not a mask', () => {
    const excerpt =
      '// Register : PUMP_FR\n#define PUMP_FR_DRY_BITS _u(0x4)\n#define PUMP_FR_ON_RESET _u(0x1)';
    expect(getLayouts(parseCHeader(excerpt))).toEqual({ PUMP_FR: 'DRY[2]' });
  });

  test('a dash is an unknown reset value', () => {
    expect(getField(result, 'RAW').resetValue).toBeNull();
  });

  test('a register without named fields has one field', () => {
    expect(result.registers[1]).toMatchObject({
      address: '0xC',
      fields: [{ name: 'COUNT', msb: 7, resetValue: '0x5', choices: [] }],
    });
  });
});

test('ESP-IDF fields belong to the register macro above them, whatever their names', () => {
  const result = parseCHeader(`
#define PUMP_FIFO_REG(i) (REG_PUMP_BASE(i) + 0x0)
/** PUMP_BYTE : RO; bitpos: [7:0]; default: 16;
 *  Next byte
 */
#define PUMP_BYTE    0x000000FFU
#define PUMP_BYTE_M  (PUMP_BYTE_V << PUMP_BYTE_S)
#define PUMP_BYTE_V  0x000000FFU
#define PUMP_BYTE_S  0
#define PUMP_CONF_REG (DR_REG_PUMP_BASE + 0x20)
/* PUMP_FIFO_MASK : WO ;bitpos:[5:4] ;default: 2'b10 ; */
/*description: Drops bytes.*/
#define PUMP_FIFO_MASK    0x00000003
#define PUMP_FIFO_MASK_M  ((PUMP_FIFO_MASK_V)<<(PUMP_FIFO_MASK_S))
#define PUMP_FIFO_MASK_V  0x3
#define PUMP_FIFO_MASK_S  4`);
  expect(getLayouts(result)).toEqual({ PUMP_FIFO: 'BYTE[7:0]', PUMP_CONF: 'FIFO_MASK[5:4]' });
  expect(result.registers).toMatchObject([
    { width: 32, address: '0x0', fields: [{ access: 'RO', resetValue: '0x10', description: 'Next byte' }] },
    {
      width: 32,
      address: '0x20',
      fields: [{ access: 'WO', resetValue: '0x2', description: 'Drops bytes.' }],
    },
  ]);
});

test('ESP-IDF ends the lines of a comment with backslashes', () => {
  const result = parseCHeader(String.raw`
/** PUMP_CTRL_ON : R/W; bitpos: [0]; default: 0;
 *  0: Off\\
 *  1: On\\
 */
#define PUMP_CTRL_ON_V 0x1
#define PUMP_CTRL_ON_S 0`);
  expect(getChoices(result, 'ON')).toBe('0x0=Off 0x1=On');
});

test('libopencm3 style has upper-case choices that end like AVR suffixes', () => {
  const result = parseCHeader(`
#define PUMP_DMAR MMIO32(0x4C)
#define PUMP_SMCR_SMS_GM   (0x5 << 0)
#define PUMP_SMCR_SMS_MASK (0x7 << 0)
#define PUMP_SR_UIF        (1 << 0)`);
  expect(getLayouts(result)).toEqual({ PUMP_SMCR: 'SMS[2:0]', PUMP_SR: 'UIF[0]' });
});

test('Linux style has BIT and GENMASK below plain offsets', () => {
  const result = parseCHeader(`
#define PUMP_CTRL            0x04 /* Control */
#define  PUMP_CTRL_RESET     BIT(0)
#define  PUMP_CTRL_MASK      BIT(1)
#define  PUMP_CTRL_MODE_MASK GENMASK(6, 4)
#define  PUMP_CTRL_MODE_FAST FIELD_PREP(PUMP_CTRL_MODE_MASK, 3)
#define  PUMP_CTRL_MODE_RESET 1
#define  PUMP_CTRL_ALL       (PUMP_CTRL_RESET | PUMP_CTRL_MASK)
#define PUMP_IRQ_MASK        0x0c
#define  PUMP_IRQ_MASK_COUNT GENMASK_ULL(63, 32)`);
  expect(getLayouts(result)).toEqual({
    PUMP_CTRL: 'RESET[0] MASK[1] MODE[6:4]',
    PUMP_IRQ_MASK: 'COUNT[63:32]',
  });
  expect(getChoices(result, 'MODE')).toBe('0x3=FAST 0x1=RESET');
  expect(result.registers.map(({ address }) => address)).toEqual(['0x4', '0xC']);
});

test('avr-libc style has bit numbers below each register', () => {
  const result = parseCHeader('#define PMPCR _SFR_IO8(0x05)\n#define PMPEN 0\n#define PMPIE 7');
  expect(getLayouts(result)).toEqual({ PMPCR: 'PMPEN[0] PMPIE[7]' });
  expect(result.registers[0]).toMatchObject({ width: 8, address: '0x25' });
});

test('XMEGA style names the register only in a comment, and has its choices in an enum', () => {
  const result = parseCHeader(`
typedef enum PUMP_DRIVE_enum
{
    PUMP_DRIVE_PWM_gc = (0x02<<4),
} PUMP_DRIVE_t;
/* PUMP.CTRLA  bit masks and bit positions */
#define PUMP_DRIVE_gm  0x30  /* Drive group mask. */
#define PUMP_DRIVE_gp  4  /* Drive group position. */
#define PUMP_DRIVE0_bm  (1<<4)
#define PUMP_DRIVE0_bp  4
// Generic pins
#define PIN0_bm 0x01
#define PIN0_bp 0`);
  expect(getLayouts(result)).toEqual({ PUMP_CTRLA: 'DRIVE[5:4]', Register: 'PIN0[0]' });
  expect(getField(result, 'DRIVE')).toMatchObject({
    description: 'Drive',
    choices: [{ value: '0x2', label: 'PWM' }],
  });
});
