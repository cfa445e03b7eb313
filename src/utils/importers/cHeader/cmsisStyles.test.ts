import { getChoices, getField, getLayouts, getMessages } from '../../../../test/support/importSummaries';
import { parseCHeader } from './parseCHeader';

// Each header describes an invented pump controller in the conventions of one vendor.

describe('CMSIS and current ST style', () => {
  const result = parseCHeader(`
typedef struct
{
  __IO uint32_t CR;     /*!< Pump control,   Address offset: 0x00 */
  uint32_t RESERVED0[3];
  __I  uint16_t FLOW_SR; /*!< Flow status */
} PUMP_TypeDef;
#define PERIPH_BASE 0x40000000UL
#define PUMP1 ((PUMP_TypeDef *) (PERIPH_BASE + 0x400UL))
#define PUMP2 ((PUMP_TypeDef *) (PERIPH_BASE + 0x800UL))
#define PUMP_CR_M_Pos    (4U)
#define PUMP_CR_M_Msk    (0x3UL << PUMP_CR_M_Pos) /*!< 0x00000030 */
#define PUMP_CR_M        PUMP_CR_M_Msk            /*!< Motor mode */
#define PUMP_CR_M_0      (0x1UL << PUMP_CR_M_Pos) /*!< 0x00000010 */
#define PUMP_CR_M_1      (0x2UL << PUMP_CR_M_Pos) /*!< 0x00000020 */
#define PUMP_CR_MODE_Pos PUMP_CR_M_Pos
#define PUMP_CR_MODE_Msk PUMP_CR_M_Msk
#define PUMP_CR_MOTOR    PUMP_CR_M
#define PUMP_FLOW_SR_DRY_RUN_Pos 0U
#define PUMP_FLOW_SR_DRY_RUN_Msk (1UL /*<< PUMP_FLOW_SR_DRY_RUN_Pos*/)`);

  test('aliases and per-bit macros are neither fields nor choices', () => {
    expect(getLayouts(result)).toEqual({ PUMP_CR: 'M[5:4]', PUMP_FLOW_SR: 'DRY_RUN[0]' });
    expect(getField(result, 'M')).toMatchObject({ description: 'Motor mode', choices: [] });
    expect(getMessages(result, 'MODE')).toEqual(['Skipped: it is another name for M.']);
  });

  test('the struct gives the width, access, description and address', () => {
    expect(result.registers[1]).toMatchObject({
      width: 16,
      address: '0x40000410',
      groupName: 'PUMP',
      description: 'Flow status',
      fields: [{ access: 'RO' }],
    });
    expect(getMessages(result)).toContain('Its address is in PUMP1, the first of 2 instances.');
  });
});

test('ST choices can have their own position and mask', () => {
  const defineMacros = (stem, value) =>
    `#define ${stem}_Pos (4U)\n#define ${stem}_Msk (${value}UL << ${stem}_Pos)\n#define ${stem} ${stem}_Msk`;
  const result = parseCHeader(
    [
      defineMacros('PUMP_CR_GEAR', '0x7'),
      '#define PUMP_CR_GEAR2 0x00000000U',
      defineMacros('PUMP_CR_GEAR3', '0x1'),
      defineMacros('PUMP_CR_GEAR_REVERSE', '0x5'),
    ].join('\n'),
  );
  expect(getLayouts(result)).toEqual({ PUMP_CR: 'GEAR[6:4]' });
  expect(getChoices(result, 'GEAR')).toBe('0x0=GEAR2 0x1=GEAR3 0x5=REVERSE');
});

test('a pointer to the struct takes precedence over a base address named as the peripheral', () => {
  const { registers } = parseCHeader(`
typedef struct {
  __IO uint32_t ACR;
} FLASH_TypeDef;
#define FLASH_BASE   0x08000000UL
#define FLASH_R_BASE 0x40023C00UL
#define FLASH        ((FLASH_TypeDef *) FLASH_R_BASE)
#define FLASH_ACR_EN_Msk 0x1UL`);
  expect(registers).toMatchObject([{ name: 'FLASH_ACR', address: '0x40023C00' }]);
});

describe('numbered flags that have their own position', () => {
  const defineFlags = (stem) =>
    [0, 1].map(
      (index) => `#define ${stem}${index}_Pos ${index}\n#define ${stem}${index}_Msk (1 << ${index})`,
    );

  test.each([
    ['a lone mask above them', ['#define PUMP_IMR_CH_Msk 0x3', ...defineFlags('PUMP_IMR_CH')]],
    [
      'a field of another name below them',
      [...defineFlags('PUMP_IMR_CH'), '#define PUMP_IMR_ALL_Pos 0', '#define PUMP_IMR_ALL_Msk 0x3'],
    ],
  ])('are kept instead of %s', (_, lines) => {
    expect(getLayouts(parseCHeader(lines.join('\n')))).toEqual({ PUMP_IMR: 'CH0[0] CH1[1]' });
  });
});

test('SVDConv style repeats the peripheral before a member that has it already', () => {
  const result = parseCHeader(`
typedef struct {
  __IOM uint16_t PUMP_TRIM;
} PUMP_Type;
#define PUMP_PUMP_TRIM_FINE_STEP_Pos (4UL)    /*!< FINE_STEP (Bit 4) */
#define PUMP_PUMP_TRIM_FINE_STEP_Msk (0x30UL) /*!< FINE_STEP (Bitfield-Mask: 0x03) */`);
  expect(result.registers).toMatchObject([
    { name: 'PUMP_PUMP_TRIM', width: 16, fields: [{ name: 'FINE_STEP', description: '' }] },
  ]);
});

test('older ST style has plain masks, followed by their bits and choices', () => {
  const result = parseCHeader(`
/*********  Bit definition for PUMP_CFGR register  *********/
#define PUMP_CFGR_ON       ((uint16_t)0x0001) /*!< Pump on */
#define PUMP_CFGR_ADDR     ((uint16_t)0x0002)
#define PUMP_CFGR_SRC      ((uint16_t)0x000C)
#define PUMP_CFGR_SRC_0    ((uint16_t)0x0004)
#define PUMP_CFGR_SRC_1    ((uint16_t)0x0008)
#define PUMP_CFGR_SRC_TANK ((uint16_t)0x0000)
#define PUMP_CFGR_SRC_WELL ((uint16_t)0x0008)
#define PUMP_CFGR_M        ((uint16_t)0x0010)
#define PUMP_CFGR_RESET    ((uint16_t)0x0020)`);
  expect(getLayouts(result)).toEqual({ PUMP_CFGR: 'ON[0] ADDR[1] SRC[3:2] M[4] RESET[5]' });
  expect(getChoices(result, 'SRC')).toBe('0x0=TANK 0x2=WELL');
  expect(result.registers[0].width).toBe(16);
});

test('Nordic style has unshifted choices and comments above each field', () => {
  const result = parseCHeader(`
/* Register: PUMP_VALVE_SELECT */
/* Description: Valve selection */

/* Bits 3..1 : Open position. */
#define PUMP_VALVE_SELECT_OPEN_AT_Pos (1UL) /*!< Position of OPEN_AT field. */
#define PUMP_VALVE_SELECT_OPEN_AT_Msk (0x7UL << PUMP_VALVE_SELECT_OPEN_AT_Pos) /*!< Bit mask of OPEN_AT field. */
#define PUMP_VALVE_SELECT_OPEN_AT_Max (0x4UL) /*!< Max enumerator value of OPEN_AT field. */
#define PUMP_VALVE_SELECT_OPEN_AT_Half (0x2UL) /*!< Half way */
#define PUMP_VALVE_SELECT_OPEN_AT_Reset (0x4UL) /*!< After a reset */`);
  expect(getLayouts(result)).toEqual({ PUMP_VALVE_SELECT: 'OPEN_AT[3:1]' });
  expect(result.registers[0]).toMatchObject({
    width: 32,
    description: 'Valve selection',
    fields: [{ description: 'Open position.' }],
  });
  expect(getChoices(result, 'OPEN_AT')).toBe('0x2=Half 0x4=Reset');
});

test('NXP style lists choices in the comment of the setter macro', () => {
  const result = parseCHeader(`
/*! @name IRQ - Interrupts */
/*! @{ */
#define PUMP_IRQ_DRY_MASK       (0x6U)
#define PUMP_IRQ_DRY_SHIFT      (1U)
/*! DRY - Dry run
 *  0b00..Ignored
 *  0b10..2 retries
 */
#define PUMP_IRQ_DRY(x)         (((uint32_t)(((uint32_t)(x)) << PUMP_IRQ_DRY_SHIFT)) & PUMP_IRQ_DRY_MASK)
#define PUMP_IRQ_DRY_MASK_MASK  (0x8U)
#define PUMP_IRQ_DRY_MASK_SHIFT (3U)`);
  expect(getLayouts(result)).toEqual({ PUMP_IRQ: 'DRY[2:1] DRY_MASK[3]' });
  expect(result.registers[0].description).toBe('Interrupts');
  expect(getChoices(result, 'DRY')).toBe('0x0=Ignored 0x2=2 retries');
});

test('Microchip SAM style gives the width, access and reset value of the register', () => {
  const result = parseCHeader(`
/* -------- PUMP_RATE : (PUMP Offset: 0x02) (R/  16) Flow Rate -------- */
#define PUMP_RATE_RESETVALUE   _U_(0x21)  /**< \\brief (PUMP_RATE reset_value) Flow Rate */
#define PUMP_RATE_OK_Pos       0          /**< \\brief (PUMP_RATE) Rate Valid */
#define PUMP_RATE_OK           (_U_(0x1) << PUMP_RATE_OK_Pos)
#define PUMP_RATE_STEP_Pos     _U_(4)     /**< (PUMP_RATE) Step Size Position */
#define PUMP_RATE_STEP_Msk     (_U_(0x3) << PUMP_RATE_STEP_Pos) /**< (PUMP_RATE) Step Size Mask */
#define   PUMP_RATE_STEP_FINE_Val _U_(0x2)
#define PUMP_RATE_STEP_FINE    (PUMP_RATE_STEP_FINE_Val << PUMP_RATE_STEP_Pos)
#define PUMP_RATE_Msk          _U_(0x31)`);
  expect(result.registers).toMatchObject([
    { name: 'PUMP_RATE', width: 16, address: '0x2', description: 'Flow Rate' },
  ]);
  expect(result.registers[0].fields).toMatchObject([
    { name: 'OK', access: 'RO', resetValue: '0x1', description: 'Rate Valid' },
    { name: 'STEP', resetValue: '0x2', description: 'Step Size', choices: [{ value: '0x2', label: 'FINE' }] },
  ]);
});

test('Silicon Labs style has each choice both unshifted and shifted', () => {
  const result = parseCHeader(`
/* Bit fields for PUMP RAMP */
#define _PUMP_RAMP_RESETVALUE   0x00000020UL
#define _PUMP_RAMP_MASK         0x00000030UL
#define _PUMP_RAMP_TIME_SHIFT   4            /**< Shift value for PUMP_TIME */
#define _PUMP_RAMP_TIME_MASK    0x30UL       /**< Bit mask for PUMP_TIME */
#define _PUMP_RAMP_TIME_DEFAULT 0x00000002UL
#define _PUMP_RAMP_TIME_SLOW    0x00000003UL
#define PUMP_RAMP_TIME_DEFAULT  (_PUMP_RAMP_TIME_DEFAULT << 4)
#define PUMP_RAMP_TIME_SLOW     (_PUMP_RAMP_TIME_SLOW << 4)`);
  expect(getLayouts(result)).toEqual({ PUMP_RAMP: 'TIME[5:4]' });
  expect(getField(result, 'TIME')).toMatchObject({
    resetValue: '0x2',
    description: '',
    choices: [{ value: '0x3', label: 'SLOW' }],
  });
});
