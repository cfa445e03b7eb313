import { auditPage } from './support/auditPage';
import { expect, test } from './support/fixtures';

const CASES = [
  [
    'low contrast under a transparent overlay',
    '<p style="color: #999">Mask</p><div style="position: fixed; inset: 0"></div>',
    ['Contrast 2.85:1, #999999 on #ffffff: "Mask"'],
  ],
  [
    'low contrast against a sibling',
    '<div style="position: fixed; inset: 0; background: #333; pointer-events: none"></div><p style="position: relative">Mask</p>',
    ['Contrast 1.66:1, #000000 on #333333: "Mask"'],
  ],
  [
    'low contrast from opacity',
    '<div style="opacity: 0.4"><p>Mask</p></div>',
    ['Contrast 2.85:1, #999999 on #ffffff: "Mask"'],
  ],
  [
    'low contrast of a placeholder',
    '<style>::placeholder { color: #999 }</style><input aria-label="Name" placeholder="MODE">',
    ['Contrast 2.85:1, #999999 on #ffffff: "MODE"'],
  ],
  ['low contrast', '<p style="color: #999">Mask</p>', ['Contrast 2.85:1, #999999 on #ffffff: "Mask"']],
  ['low contrast of one digit', '<p style="color: #999">0</p>', ['Contrast 2.85:1, #999999 on #ffffff: "0"']],
  [
    'large text under 4.5:1',
    '<h1 style="color: #888">Mask</h1>',
    ['Contrast 3.54:1, #888888 on #ffffff: "Mask"'],
  ],
  [
    'nothing for a disabled control',
    '<div role="button" aria-disabled="true" style="color: #ccc">Save</div>',
    [],
  ],
  ['a button named only by an icon', '<button>\u{F0156}</button>', ['No label: <button>\u{F0156}</button>']],
  [
    'an input named only by its placeholder',
    '<input placeholder="Name">',
    ['No label: <input placeholder="Name">'],
  ],
  ['a pressable without a role', '<div tabindex="0">Save</div>', ['No role: "Save"']],
  ['text beyond the right edge', '<p style="width: 500px">Mask</p>', ['Horizontal overflow: "Mask"']],
  [
    'nothing inside a horizontal scroll view',
    '<div style="overflow-x: auto"><p style="width: 500px">Mask</p></div>',
    [],
  ],
];

for (const [title, html, expectedViolations] of CASES) {
  test(`auditPage reports ${title}`, async ({ page }) => {
    await page.setContent(
      `<meta name="viewport" content="width=device-width"><body style="overflow: hidden; background: #fff">${html}`,
    );

    expect(await auditPage(page)).toEqual(expectedViolations);
  });
}

test('auditPage sees the text of a real screen', async ({ app, page }) => {
  await app.open('sample');
  const title = page.getByText('DMA control');

  await title.evaluate((element) => (element.style.color = '#999'));
  const violations = await auditPage(page);
  await title.evaluate((element) => (element.style.color = '#000'));

  expect(violations).toEqual(['Contrast 2.85:1, #999999 on #ffffff: "DMA control"']);
});
