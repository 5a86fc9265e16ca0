import { listRowLabels } from '@test/listRowLabels';
import { openBlueprint } from '@test/openBlueprint';
import { pressButton, pressControl, renderApp, typeText } from '@test/renderApp';
import { createBlueprintContent } from '@test/factories';

export async function openSegment(name: 'Details' | 'Parts' | 'Steps') {
  await pressControl('radio', new RegExp(`^${name}`));
}

export async function renderNewBlueprint() {
  const dependencies = await renderApp();
  await pressButton('New blueprint');
  return dependencies;
}

/** Launches the app and edits the first blueprint of `data`. */
export async function renderEditor(segment, data = createBlueprintContent(), overrides = {}) {
  const dependencies = await renderApp(data, overrides);
  await openBlueprint(data.blueprints[0].title);
  await pressButton('Edit');
  await openSegment(segment);
  return dependencies;
}

export async function searchLibrary(query: string) {
  await typeText('Search the parts library', query);
}

export async function addPart(query: string) {
  await pressButton('Add part');
  await searchLibrary(query);
  await pressButton('Done');
}

async function addStep(text: string) {
  await pressButton('Add step');
  await typeText('Instruction', text);
  await pressButton('Done');
}

export async function openStep(stepIndex: number) {
  await pressButton(new RegExp(`^Edit step ${stepIndex},`));
}

export async function pressStepAction(stepIndex: number, actionName: string) {
  await pressButton(`Actions for step ${stepIndex}`);
  await pressButton(actionName);
}

/** Enters a title, one part and one step. */
export async function fillBlueprint(title: string) {
  await typeText('Title', title);
  await openSegment('Parts');
  await addPart('2x4');
  await openSegment('Steps');
  await addStep('Lay the brick down.');
}

export function listStepTexts() {
  return listRowLabels(/^Edit step/).map((label) => label.split(': ')[1]);
}

/** The stored parts, steps or blueprints that the user wrote. */
export async function loadUserRecords(
  { repository },
  collection: 'blueprints' | 'parts' | 'steps',
) {
  const blueprints = await repository.load('blueprints');
  const userIds = blueprints.filter(({ source }) => source === 'user').map(({ id }) => id);
  const records = await repository.load(collection);
  return records.filter((record) => userIds.includes(record.blueprintId ?? record.id));
}
