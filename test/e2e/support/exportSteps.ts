export async function openExport(app, query, projectName) {
  await app.open(query);
  await app.tap(projectName);
  await app.tap('Export');
}

export async function selectFormat(app, label) {
  await app.tap(/^Format, /);
  await app.tap(label, 'radio');
}
