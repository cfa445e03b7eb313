import { test } from '../support/fixtures';
import { openProjectTool } from '../support/openProjectTool';

test('reviews', { tag: '@main' }, async ({ app, captureScreen }) => {
  await app.open('sample');
  await openProjectTool(app, 'DMA control', 'Reviews');
  await captureScreen('reviews');
  await app.tap(/^Rev B sign-off/);
  await captureScreen('reviews-editor');
  await app.tap(/^Transfer complete/);
  await captureScreen('reviews-editor-reference');
  await app.tap('Close');
  await app.tap('Add item');
  await captureScreen('reviews-editor-item');
  await app.tap('Choose references');
  await captureScreen('reviews-links');
});

test('first review', async ({ app, captureScreen }) => {
  await app.open('sample');
  await openProjectTool(app, 'Power control', 'Reviews');
  await captureScreen('reviews-empty');
  await app.tap('New review');
  await app.tap('Create');
  await captureScreen('reviews-editor-new');
  await app.tap('Choose references');
  await captureScreen('reviews-links-empty');
});

test('review deletion', async ({ app, captureScreen }) => {
  await app.open('sample');
  await openProjectTool(app, 'DMA control', 'Reviews');
  await app.tap(/^Rev B sign-off/);
  await app.tap('Delete review');
  await captureScreen('reviews-delete');
});

test('reviews with the longest names', async ({ app, captureScreen }) => {
  await app.open('sample=large');
  await openProjectTool(app, /^Longest names/, 'Reviews');
  await captureScreen('reviews-long');
  await app.tap(/^Review of/);
  await captureScreen('reviews-long-editor');
});
