import {
  loadUserRecords,
  openStep,
  pressStepAction,
  renderEditor,
} from '@test/editor/editorActions';
import { createBlueprintContent, createData, createStep } from '@test/factories';
import { flushUpdates, pressButton, pressControl, relaunchApp, typeText } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import { deniedPhotoPicker } from '../../dev/standIns/deniedPhotoPicker';

const photo = { uri: 'file:///cache/photo.heic' };
const SAVED_IMAGE_URI = 'step-images/saved.jpg';
const ADDED_IMAGE_URI = 'step-images/1.jpg';

/** Opens the only step of a blueprint, which has a saved photo. */
async function renderStepSheet(otherRecords = {}) {
  const content = {
    ...createBlueprintContent({ stepCount: 1 }),
    steps: [createStep({ imageUri: SAVED_IMAGE_URI })],
  };
  const dependencies = await renderEditor('Steps', createData(content, otherRecords));
  dependencies.photoPicker.pickPhoto.mockResolvedValue({ status: 'picked', photo });
  jest.spyOn(dependencies.imageStore, 'deleteImage');
  await openStep(1);
  return dependencies;
}

async function submitBlueprint() {
  await pressButton('Done');
  await pressButton('Save');
}

function listDeletedImageUris({ imageStore }) {
  return imageStore.deleteImage.mock.calls.flat();
}

async function loadImageUri(dependencies) {
  const [step] = await loadUserRecords(dependencies, 'steps');
  return step.imageUri;
}

describe('with photo access denied', () => {
  let dependencies;

  beforeEach(async () => {
    dependencies = await renderEditor('Steps', createBlueprintContent(), {
      photoPicker: deniedPhotoPicker,
    });
    await pressButton('Add step');
    await typeText('Instruction', 'Add the hook.');
    await pressButton('Add photo');
  });

  it('shows the permission message', () => {
    expect(screen.getByText('Allow photo access in Settings to add images')).toBeOnTheScreen();
  });

  it('links to Settings', async () => {
    await pressControl('link', 'Open Settings');
    expect(dependencies.openSystemSettings).toHaveBeenCalled();
  });

  it('saves the step without an image', async () => {
    await submitBlueprint();
    const { text, imageUri } = (await loadUserRecords(dependencies, 'steps')).at(-1);
    expect({ text, imageUri }).toEqual({ text: 'Add the hook.', imageUri: undefined });
  });
});

it('saves the stored path of a picked photo', async () => {
  const dependencies = await renderStepSheet();
  await pressButton('Replace photo');
  await submitBlueprint();

  expect(await loadImageUri(dependencies)).toBe(ADDED_IMAGE_URI);
});

it('keeps the photo when the picker is canceled', async () => {
  const dependencies = await renderStepSheet();
  dependencies.photoPicker.pickPhoto.mockResolvedValue({ status: 'canceled' });
  await pressButton('Replace photo');
  await submitBlueprint();

  expect(await loadImageUri(dependencies)).toBe(SAVED_IMAGE_URI);
});

it('shows a message when the photo cannot be copied', async () => {
  const { imageStore } = await renderStepSheet();
  jest.spyOn(imageStore, 'saveImage').mockRejectedValue(new Error('Disk full'));
  await pressButton('Replace photo');

  expect(screen.getByRole('alert', { name: /^Couldn't add this photo/ })).toBeOnTheScreen();
});

it("opens no picker when the draft can't be stored first", async () => {
  const { repository, photoPicker } = await renderStepSheet();
  jest.spyOn(repository, 'saveAll').mockRejectedValue(new Error('Disk full'));
  await pressButton('Replace photo');

  expect(photoPicker.pickPhoto).not.toHaveBeenCalled();
});

it('adds the photo that was picked while Android had destroyed the app', async () => {
  const dependencies = await renderStepSheet();
  dependencies.photoPicker.pickPhoto.mockReturnValue(new Promise(() => {}));
  dependencies.photoPicker.getPendingPhoto.mockResolvedValue(photo);
  await pressButton('Replace photo');
  await relaunchApp(dependencies);
  await pressButton(/^Continue unsaved changes/);
  await submitBlueprint();

  expect(await loadImageUri(dependencies)).toBe(ADDED_IMAGE_URI);
});

describe('while a photo is being copied', () => {
  let dependencies;
  let resolveCopy;

  beforeEach(async () => {
    dependencies = await renderStepSheet();
    jest
      .spyOn(dependencies.imageStore, 'saveImage')
      .mockReturnValue(new Promise((resolve) => (resolveCopy = resolve)));
    await pressButton('Replace photo');
    await pressButton('Done');
  });

  it('disables Save', () => {
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('deletes the copy if its step is removed', async () => {
    await pressStepAction(1, 'Remove step');
    resolveCopy(ADDED_IMAGE_URI);
    await flushUpdates();

    expect(listDeletedImageUris(dependencies)).toEqual([ADDED_IMAGE_URI]);
  });
});

describe("a removed photo's file", () => {
  it('is deleted after Save', async () => {
    const dependencies = await renderStepSheet();
    await pressButton('Remove photo');
    await submitBlueprint();

    expect(listDeletedImageUris(dependencies)).toEqual([SAVED_IMAGE_URI]);
  });

  it('stays when Save fails', async () => {
    const dependencies = await renderStepSheet();
    await pressButton('Remove photo');
    dependencies.repository.failNextWrite();
    await submitBlueprint();

    expect(listDeletedImageUris(dependencies)).toEqual([]);
  });

  it.each(['steps', 'draftSteps'])(
    'stays while another record of %s uses it',
    async (collection) => {
      const sharingStep = createStep({
        id: 'other',
        blueprintId: 'copy',
        imageUri: SAVED_IMAGE_URI,
      });
      const dependencies = await renderStepSheet({ [collection]: [sharingStep] });
      await pressButton('Remove photo');
      await submitBlueprint();

      expect(listDeletedImageUris(dependencies)).toEqual([]);
    },
  );

  it('is deleted even if it was never saved and the app was killed since', async () => {
    const dependencies = await renderStepSheet();
    await pressButton('Replace photo');
    await pressButton('Remove photo');
    await relaunchApp(dependencies);
    await pressButton(/^Continue unsaved changes/);
    await pressButton('Save');

    expect(listDeletedImageUris(dependencies)).toEqual([SAVED_IMAGE_URI, ADDED_IMAGE_URI]);
  });
});

it('deletes only the added file when the changes are discarded', async () => {
  const dependencies = await renderStepSheet();
  await pressButton('Replace photo');
  await pressButton('Done');
  await pressButton('Close editor');
  await pressButton('Discard changes');

  expect(listDeletedImageUris(dependencies)).toEqual([ADDED_IMAGE_URI]);
});
