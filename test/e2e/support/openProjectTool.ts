/** From the Workbench, opens References or an item of the More menu. */
export async function openTool(app, toolName) {
  if (toolName === 'References') return app.tap(/^References/);
  await app.tap('More');
  await app.tap(toolName);
}

export async function openProjectTool(app, projectName, toolName) {
  await app.tap(projectName);
  await openTool(app, toolName);
}
