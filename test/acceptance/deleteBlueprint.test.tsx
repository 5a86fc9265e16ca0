import {
  createBlueprintContent,
  createFavorite,
  createHistoryEntry,
  createStep,
} from '@test/factories';
import { openBlueprint } from '@test/openBlueprint';
import { openTab, pressButton, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const IMAGE_URI = 'step-images/hook.jpg';

let repository;
let deleteImage;

async function deleteOpenBlueprint() {
  await pressButton('Delete');
  await pressButton('Delete blueprint');
}

function queryBlueprintRow() {
  return screen.queryByRole('button', { name: /^Test Crane,/ });
}

beforeEach(async () => {
  const dependencies = await renderApp({
    ...createBlueprintContent({ stepCount: 1 }),
    steps: [createStep({ imageUri: IMAGE_URI })],
    favorites: [createFavorite()],
    history: [createHistoryEntry()],
  });
  repository = dependencies.repository;
  deleteImage = jest.spyOn(dependencies.imageStore, 'deleteImage');
  await openBlueprint('Test Crane');
});

it('removes a favorite from the Catalog and the Vault, and keeps its title in History', async () => {
  await deleteOpenBlueprint();
  expect(screen.getByText('No models match')).toBeOnTheScreen();

  await openTab('Vault');
  expect(queryBlueprintRow()).not.toBeOnTheScreen();

  await openTab('History');
  expect(queryBlueprintRow()).toBeOnTheScreen();
});

it('deletes its image files', async () => {
  await deleteOpenBlueprint();
  expect(deleteImage.mock.calls).toEqual([[IMAGE_URI]]);
});

it('keeps its image files when the write fails', async () => {
  repository.failNextWrite();
  await deleteOpenBlueprint();
  expect(deleteImage).not.toHaveBeenCalled();
});

it('keeps the image files that a deleted duplicate shares with its original', async () => {
  await pressButton('Duplicate');
  await deleteOpenBlueprint();
  expect(deleteImage).not.toHaveBeenCalled();
});
