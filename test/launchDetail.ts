import { openBlueprint } from './openBlueprint';
import { renderApp } from './renderApp';

/** Launches the app on `data`, and opens the Blueprint Detail of its first blueprint. */
export async function launchDetail(data) {
  const dependencies = await renderApp(data);
  await openBlueprint(data.blueprints[0].title);
  return dependencies;
}
