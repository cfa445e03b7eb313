export async function openTraceScreen(app, projectName, query = 'sample') {
  await app.open(query);
  await app.tap(projectName);
  await app.tap('More');
  await app.tap('Trace');
}

export function pickLog(app, text) {
  return app.pickFile({ name: 'capture.log', text }, () => app.tap('Choose file'));
}
