import { expect, test } from './support/fixtures';

const getBit = (page, bitIndex) => page.getByRole('switch', { name: `Bit ${bitIndex},` });
const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const enterName = (page, name) => page.getByRole('textbox', { name: 'Name' }).fill(name);

test('lays out the DNS flags, decodes 0x8180, survives a reload and exports the header', async ({
  app,
  page,
  touch,
}) => {
  await app.open();
  await app.tap('Create project');
  await enterName(page, 'DNS flags');
  await app.tap('16 bits', 'radio');
  await app.tap('Create project');

  for (const [name, msb, lsb] of [
    ['OPCODE', 14, 11],
    ['RCODE', 3, 0],
  ]) {
    await touch.drag(getBit(page, msb), getBit(page, lsb));
    await app.tap('Create field');
    await enterName(page, name);
    await app.tap('Save');
  }
  await touch.longPress(getBit(page, 4));
  await app.tap('Create field');
  for (const name of ['CD', 'AD', 'Z', 'RA', 'RD', 'TC', 'AA', 'QR']) {
    await enterName(page, name);
    await app.tap('Save & add next');
  }

  await app.tap(/^Edit hex value/);
  for (const keyName of ['8', '1', '8', '0', 'Done']) await app.tap(keyName);
  await touch.pinch(getBit(page, 12), 2.2);
  await expect(page.getByText('4×')).toBeVisible();
  await expect(page.getByText('16-bit · Saved')).toBeVisible();

  await page.reload();
  await app.tap('DNS flags');
  const decodedValues = { QR: 1, OPCODE: 0, AA: 0, TC: 0, RD: 1, RA: 1, Z: 0, AD: 0, CD: 0, RCODE: 0 };
  for (const [name, value] of Object.entries(decodedValues)) {
    await expect(getButton(page, `${name} value, ${value}`)).toBeAttached();
  }

  await app.tap('Export');
  const header = await app.receiveFile(() => app.tap('Share'));
  expect(header.text).toContain('#define DNS_FLAGS_OPCODE_MASK 0x7800U');
});

test('a drag selects across rows without toggling a bit', async ({ app, page, touch }) => {
  await app.open('sample');
  await app.tap('DMA control');
  await touch.drag(getBit(page, 14), getBit(page, 1));
  await expect(page.getByText('Bits 14:1')).toBeVisible();
  await expect(getButton(page, 'Edit hex value, 0x20028333')).toBeVisible();
});

test('a vertical drag scrolls instead of selecting', async ({ app, page, touch }) => {
  await app.open('sample');
  await app.tap('DMA control');
  await touch.dragBy(getBit(page, 4), { x: 0, y: -250 });
  await expect(getBit(page, 31)).not.toBeInViewport();
  await expect(getButton(page, 'Clear selection')).toBeHidden();
});

test('a copied value is decoded in three taps from the Library', async ({ app, page }) => {
  await app.open('sample');
  await app.setClipboardText('0x1D89');
  await app.tap('Thermal status');
  await app.tap(/^Edit hex value/);
  await app.tap('Paste');
  await expect(getButton(page, 'TEMP value, 472, 29.5 °C')).toBeVisible();
});

test('a hardware keyboard types a value', async ({ app, page }) => {
  await app.open('sample');
  await app.tap('Thermal status');
  await app.tap(/^Edit hex value/);
  await page.keyboard.type('0x1d89\n');
  await expect(getButton(page, 'Edit decimal value, 7561')).toBeVisible();
});
