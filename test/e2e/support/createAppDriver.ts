import { readFile } from 'node:fs/promises';

/** Drives the preview and its stand-in services. */
export function createAppDriver(page) {
  return {
    /** `query` holds the preview's switches: `sample`, `sample=large`, `sample&diskFull`. */
    async open(query = '') {
      await page.goto(`${process.env.PREVIEW_URL}?${query}`);
      await page.locator('#root > *').first().waitFor({ state: 'attached' });
    },

    /** A string `name` must equal the accessible name. With several matches, a dialog's control is last. */
    async tap(name, role = 'button') {
      await page.getByRole(role, { name, exact: true }).last().tap();
    },

    /** `faults` is a part of `Faults` in dev/faults.ts. It applies until the next page load. */
    async setFaults(faults) {
      await page.evaluate((changes) => Object.assign(window.previewFaults, changes), faults);
    },

    /** `status` is `background` or `active`. */
    async setAppStatus(status) {
      await page.evaluate((isHidden) => {
        Object.defineProperty(document, 'hidden', { value: isHidden, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, status === 'background');
    },

    /** Answers the file picker that `openPicker` opens. */
    async pickFile({ name, text }, openPicker) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) });
    },

    /** Returns the file that `sendFile` shares or saves through the picker. */
    async receiveFile(sendFile) {
      const [download] = await Promise.all([page.waitForEvent('download'), sendFile()]);
      return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
    },

    getClipboardText: () => page.evaluate(() => navigator.clipboard.readText()),
    setClipboardText: (text) => page.evaluate((value) => navigator.clipboard.writeText(value), text),
  };
}
