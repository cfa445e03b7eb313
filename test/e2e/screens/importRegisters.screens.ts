import { EXAMPLE_SVD_FILE } from '../../support/exampleSvdFile';
import { expect, test } from '../support/fixtures';
import { suspendNextTask } from '../support/suspendNextTask';

const HEADER_TEXT = `#define SPI_CR_EN_Pos 0 /* Enables the port. */
#define SPI_CR_EN_Msk 0x1
#define SPI_CR_DIV_Pos 4
#define SPI_CR_DIV_Msk 0xF0
#define SPI_CR_MODE_Pos 8
#define SPI_CR_MODE_Msk 0x10300
#define SPI_FIFO_DEPTH 16
`;

async function openImport(app) {
  await app.open();
  await app.tap('Import registers');
}

function chooseFile(app, overrides = {}) {
  return app.pickFile({ ...EXAMPLE_SVD_FILE, ...overrides }, () => app.tap('Choose file'));
}

test('import registers', { tag: '@main' }, async ({ app, page, captureScreen }) => {
  await openImport(app);
  await captureScreen('registers-source');
  await chooseFile(app);
  await app.tap('DMA1');
  for (const name of [/^DMA1_CTRL/, /^DMA1_STATUS/, /^DMA1_LOCK/]) await app.tap(name, 'checkbox');
  await captureScreen('registers-list');
  await app.tap('Preview DMA1_STATUS');
  await captureScreen('registers-preview');
  await app.tap('Close');
  await app.tap('Back');
  await captureScreen('registers-peripherals');
  await app.tap('Review 3 adjustments');
  await captureScreen('registers-review');
  await app.tap('Back');
  await page.getByRole('searchbox').fill('uart');
  await captureScreen('registers-search');
});

test('import registers: nothing to list', async ({ app, page, captureScreen }) => {
  await openImport(app);
  await chooseFile(app, { text: EXAMPLE_SVD_FILE.text.slice(0, 900) });
  await expect(page.getByText('Can’t import this')).toBeVisible();
  await captureScreen('registers-truncated');

  await chooseFile(app, { text: EXAMPLE_SVD_FILE.text.replace('Baud rate', '<b>Baud rate') });
  await app.tap('SRAM');
  await captureScreen('registers-empty-peripheral');
  await app.tap('Back');
  await app.tap('UART0');
  await captureScreen('registers-malformed-peripheral');
  await page.getByRole('searchbox').fill('spi');
  await captureScreen('registers-no-matches');
});

test('import registers: pasted text', { tag: '@main' }, async ({ app, page, captureScreen }) => {
  await openImport(app);
  await app.setClipboardText('Bits,Name,Reset\n0:3,MODE,1\n4:15,DIVIDER,10\n');
  await app.tap('Paste');
  await page.getByRole('radio').first().tap();
  await app.tap('Continue');
  await captureScreen('registers-questions');

  await app.tap('Back');
  await app.setClipboardText(HEADER_TEXT);
  await app.tap('Paste');
  await captureScreen('registers-header-review');
  await app.tap('Import 1 register');
  await expect(page.getByRole('button', { name: 'Open project' })).toBeVisible();
  await captureScreen('registers-imported');
});

test('import registers: notes only', async ({ app, captureScreen }) => {
  await openImport(app);
  await app.setClipboardText('Register,Bits,Name\nCTRL,0,EN\nCTRL,6:4,MODE\nSTATUS,0,BUSY\n');
  await app.tap('Paste');
  await app.tap('CTRL', 'checkbox');
  await captureScreen('registers-notes');
});

test('import registers: long names', { tag: '@main' }, async ({ app, captureScreen }) => {
  await openImport(app);
  const text = EXAMPLE_SVD_FILE.text.replace(/DMA1|STATUS|busy/g, (name) => Array(12).fill(name).join('_'));
  await chooseFile(app, { text: text.replace('0x40026000', '0xFFFF000040026000') });
  await app.tap(/^DMA1/);
  await app.tap(/^Select all/);
  await captureScreen('registers-long-names');
});

test('import registers: progress', { tag: '@main' }, async ({ app, page, captureScreen }) => {
  async function captureProgress(name) {
    await expect(page.getByRole('progressbar', { name })).toBeVisible();
    await captureScreen(`registers-${name.toLowerCase()}`);
  }

  await openImport(app);
  await app.setFaults({ readDelayMs: 60_000 });
  await chooseFile(app);
  await captureProgress('Reading');
  await app.tap('Cancel');
  await app.setFaults({ readDelayMs: 0 });
  await chooseFile(app);

  await expect(page.getByRole('searchbox')).toBeVisible();
  await suspendNextTask(page, 18);
  await page.getByRole('searchbox').fill('uart');
  await captureProgress('Searching');
  await app.tap('Clear search');

  await app.tap('DMA1');
  await expect(page.getByRole('checkbox', { name: 'DMA1_CTRL' })).toBeVisible();
  await suspendNextTask(page, 2);
  await app.tap('Select all in DMA1');
  await captureProgress('Selecting');

  // The suspended task never ends, so a second one completes the selection.
  await app.tap('Select all in DMA1');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await suspendNextTask(page, 2);
  await app.tap('Import 5 registers');
  await captureProgress('Preparing');
});
