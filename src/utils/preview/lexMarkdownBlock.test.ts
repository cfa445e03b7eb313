import { lexMarkdownBlock } from './lexMarkdownBlock';

test('resolves escapes and line breaks in a table cell', () => {
  const { rows } = lexMarkdownBlock('| A |\n| - |\n| \\<b\\> \\| \\&amp;<br>x |');

  expect(rows[0][0].map(({ text }) => text).join('')).toBe('<b> | &amp;\nx');
});

test('reads the state of checklist items', () => {
  expect(lexMarkdownBlock('- [x] `EN`\n- [ ] **Fail**').items).toEqual([
    { isChecked: true, spans: [{ text: 'EN', style: 'code' }] },
    { isChecked: false, spans: [{ text: 'Fail', style: 'strong' }] },
  ]);
});
