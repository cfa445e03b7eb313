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

/** Opens the Workbench of a 32-bit project without fields, in an otherwise empty workspace. */
export async function createBlankProject(app, page) {
  await app.open();
  await app.tap('Create project');
  await page.getByRole('textbox', { name: 'Name' }).fill('Clock control');
  await app.tap('Create project');
}
