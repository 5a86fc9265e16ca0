import {
  fillBlueprint,
  listStepTexts,
  loadUserRecords,
  openSegment,
  renderEditor,
  renderNewBlueprint,
} from '@test/editor/editorActions';
import { openBlueprint } from '@test/openBlueprint';
import { flushUpdates, pressButton, relaunchApp, typeText } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

/** Makes every write wait until `releaseWrites` is called. */
function blockWrites(repository) {
  const { saveAll: writeChanges } = repository;
  let resolveRelease;
  const release = new Promise((resolve) => (resolveRelease = resolve));
  const saveAll = jest.spyOn(repository, 'saveAll').mockImplementation(async (changes) => {
    await release;
    await writeChanges(changes);
  });
  async function releaseWrites() {
    resolveRelease();
    await flushUpdates();
  }
  return { saveAll, releaseWrites };
}

function queryDraftCard() {
  return screen.queryByRole('button', { name: /^Continue (unfinished|unsaved)/ });
}

describe('after the app is killed', () => {
  it('restores the text of a step whose sheet was open', async () => {
    const dependencies = await renderNewBlueprint();
    await fillBlueprint('Tower');
    await pressButton('Add step');
    await typeText('Instruction', 'Half a sente');
    await relaunchApp(dependencies);
    await pressButton('Continue unfinished blueprint: Tower');
    await openSegment('Steps');

    expect(listStepTexts()).toEqual(['Lay the brick down.', 'Half a sente']);
  });

  it('reopens the part sheet with its input', async () => {
    const dependencies = await renderEditor('Parts');
    await pressButton('Add part');
    await pressButton(/^Not listed/);
    await typeText('Name', 'Worm ge');
    await relaunchApp(dependencies);
    await pressButton('Continue unsaved changes: Test Crane');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Worm ge');
  });

  it('offers the draft in a new blueprint too', async () => {
    const dependencies = await renderNewBlueprint();
    await typeText('Title', 'Tower');
    await relaunchApp(dependencies);
    await pressButton('New blueprint');
    await pressButton('Continue unfinished blueprint: Tower');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tower');
  });

  it('keeps the offer in place while another title is typed', async () => {
    const dependencies = await renderNewBlueprint();
    await typeText('Title', 'Tower');
    await relaunchApp(dependencies);
    await pressButton('New blueprint');
    await typeText('Title', 'Bridge');

    expect(queryDraftCard()).toHaveTextContent(/Tower/);
  });

  it('keeps the typed title as a draft when the offer is accepted', async () => {
    const dependencies = await renderNewBlueprint();
    await typeText('Title', 'Tower');
    await relaunchApp(dependencies);
    await pressButton('New blueprint');
    await typeText('Title', 'Bridge');
    await pressButton('Continue unfinished blueprint: Tower');

    const drafts = await dependencies.repository.load('drafts');
    expect(drafts.map(({ title }) => title)).toEqual(['Tower', 'Bridge']);
  });

  it('stays on a typed title that cannot be stored when the offer is accepted', async () => {
    const dependencies = await renderNewBlueprint();
    await typeText('Title', 'Tower');
    await relaunchApp(dependencies);
    await pressButton('New blueprint');
    jest.spyOn(dependencies.repository, 'saveAll').mockRejectedValue(new Error('Disk full'));
    await typeText('Title', 'Bridge');
    await pressButton('Continue unfinished blueprint: Tower');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bridge');
  });

  describe('Edit', () => {
    beforeEach(async () => {
      const dependencies = await renderEditor('Details');
      await typeText('Estimated minutes', '1.5');
      await relaunchApp(dependencies);
      await openBlueprint('Test Crane');
      await pressButton('Edit');
    });

    it('restores input that Save would reject', () => {
      expect(screen.getByLabelText('Estimated minutes')).toHaveDisplayValue('1.5');
    });

    it('shows the saved blueprint once the restored draft is discarded', async () => {
      await pressButton('Discard');
      await pressButton('Discard draft');
      expect(screen.getByLabelText('Estimated minutes')).toHaveDisplayValue('20');
    });
  });
});

it('keeps a draft out of the catalog', async () => {
  const dependencies = await renderNewBlueprint();
  await fillBlueprint('Tower');

  expect(await loadUserRecords(dependencies, 'blueprints')).toEqual([]);
});

it('leaves without a question or a draft when a change was reverted', async () => {
  await renderNewBlueprint();
  await typeText('Title', 'T');
  await typeText('Title', '');
  await pressButton('Close editor');

  expect(screen.getByRole('heading', { name: 'Catalog' })).toBeOnTheScreen();
  expect(queryDraftCard()).not.toBeOnTheScreen();
});

describe('leaving with changes', () => {
  let repository;

  beforeEach(async () => {
    ({ repository } = await renderNewBlueprint());
    await typeText('Title', 'Tower');
    await pressButton('Close editor');
  });

  it('stays on "Continue editing"', async () => {
    await pressButton('Continue editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tower');
  });

  it('shows the draft on the Catalog after "Keep as draft"', async () => {
    await pressButton('Keep as draft');
    expect(queryDraftCard()).toBeOnTheScreen();
  });

  it('deletes the draft on "Discard changes"', async () => {
    await pressButton('Discard changes');
    expect(screen.getByRole('heading', { name: 'Catalog' })).toBeOnTheScreen();
    expect(await repository.load('drafts')).toEqual([]);
  });

  it("stays when the draft to keep can't be stored", async () => {
    await pressButton('Continue editing');
    jest.spyOn(repository, 'saveAll').mockRejectedValue(new Error('Disk full'));
    await typeText('Title', 'Tower Crane');
    await pressButton('Close editor');
    await pressButton('Keep as draft');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tower Crane');
  });
});

describe('a failed Save', () => {
  let dependencies;

  beforeEach(async () => {
    dependencies = await renderEditor('Details');
    await typeText('Title', 'Tower');
    dependencies.repository.failNextWrite();
    await pressButton('Save');
  });

  it('shows the toast and keeps the form', () => {
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tower');
  });

  it('resumes autosave', async () => {
    await typeText('Title', 'Tower Crane');
    expect(await dependencies.repository.load('drafts')).toMatchObject([{ title: 'Tower Crane' }]);
  });

  it('can be repeated', async () => {
    await pressButton('Save');
    expect(await loadUserRecords(dependencies, 'blueprints')).toMatchObject([{ title: 'Tower' }]);
  });
});

describe('on slow storage', () => {
  async function typeDuringBlockedWrite() {
    const { repository } = await renderEditor('Details');
    const blockedWrites = blockWrites(repository);
    for (const title of ['T', 'To', 'Tow', 'Towe', 'Tower']) {
      await typeText('Title', title);
    }
    return { repository, ...blockedWrites };
  }

  it('stores all the keystrokes of one write in the next write', async () => {
    const { saveAll, releaseWrites } = await typeDuringBlockedWrite();
    await releaseWrites();

    expect(saveAll.mock.calls.map(([{ drafts }]) => drafts[0].title)).toEqual(['T', 'Tower']);
  });

  it('stays on the Catalog if the editor was closed during Save', async () => {
    const { repository } = await renderNewBlueprint();
    await fillBlueprint('Tower');
    const { releaseWrites } = blockWrites(repository);
    await pressButton('Save');
    await pressButton('Close editor');
    await releaseWrites();

    expect(screen.getByRole('heading', { name: 'Catalog' })).toBeOnTheScreen();
  });

  it('stores no draft after Save', async () => {
    const { repository, releaseWrites } = await typeDuringBlockedWrite();
    await pressButton('Save');
    await releaseWrites();

    expect(screen.getByRole('heading', { name: 'Tower' })).toBeOnTheScreen();
    expect(await repository.load('drafts')).toEqual([]);
  });
});
