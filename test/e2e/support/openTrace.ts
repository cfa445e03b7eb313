import { openProjectTool } from './openProjectTool';

export async function openTraceScreen(app, projectName, query = 'sample') {
  await app.open(query);
  await openProjectTool(app, projectName, 'Trace');
}

export function pickLog(app, text) {
  return app.pickFile({ name: 'capture.log', text }, () => app.tap('Choose file'));
}
