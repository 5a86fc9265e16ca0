import { screen } from '@testing-library/react-native';

import { bundledCatalog } from '@/repositories/bundledCatalog';
import { getBundledContent } from '@test/bundledContent';
import { createBlueprintContent, createData, createSession } from '@test/factories';
import { launchDetail } from '@test/launchDetail';
import { flushUpdates, pressButton } from '@test/renderApp';

const [BUNDLED_BLUEPRINT] = bundledCatalog.blueprints;
const CONTENT = createBlueprintContent();
const PAUSED_BUILD = createData(CONTENT, { sessions: [createSession({ currentStep: 3 })] });

/** Holds the next write until the returned function is called. */
function deferNextWrite(repository) {
  let resolveWrite;
  const write = new Promise((resolve) => (resolveWrite = resolve));
  jest.spyOn(repository, 'saveAll').mockReturnValueOnce(write);
  return resolveWrite;
}

async function selectBuildOption(name) {
  await pressButton('Build options');
  await pressButton(name);
}

describe('description', () => {
  const content = createBlueprintContent({ description: 'Lifts a crate.' });

  it('is shown before a build', async () => {
    await launchDetail(content);

    expect(screen.getByText('Lifts a crate.')).toBeOnTheScreen();
  });

  it('is hidden during an open session', async () => {
    await launchDetail(createData(content, { sessions: [createSession()] }));

    expect(screen.queryByText('Lifts a crate.')).toBeNull();
  });
});

describe('facts', () => {
  it.each(['8 pieces', '20 minutes', '4 steps'])('include "%s"', async (label) => {
    await launchDetail(CONTENT);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it.each([
    ['not_started', 'Not started', 'Start Build'],
    ['paused', 'Paused', 'Resume Build'],
    ['completed', 'Completed', 'Build again'],
  ] as const)('present a %s session as "%s", with "%s"', async (state, text, name) => {
    await launchDetail(createData(CONTENT, { sessions: [createSession({ state })] }));

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('include the progress of an open build', async () => {
    await launchDetail(PAUSED_BUILD);

    expect(screen.getByRole('progressbar', { name: 'Build progress' })).toHaveAccessibilityValue({
      now: 50,
    });
  });
});

describe('a bundled model', () => {
  it('offers no Edit, Duplicate or Delete', async () => {
    await launchDetail(getBundledContent(BUNDLED_BLUEPRINT.id), BUNDLED_BLUEPRINT.title);

    expect(screen.queryByRole('button', { name: /^(Edit|Duplicate|Delete)$/ })).toBeNull();
  });

  it('can be favorited', async () => {
    await launchDetail(getBundledContent(BUNDLED_BLUEPRINT.id), BUNDLED_BLUEPRINT.title);

    await pressButton('Favorite');

    expect(screen.getByRole('button', { name: 'Favorite' })).toBeSelected();
  });
});

describe('a user blueprint', () => {
  it('opens its copy after Duplicate', async () => {
    await launchDetail(CONTENT);

    await pressButton('Duplicate');

    expect(screen.getByRole('heading', { name: 'Test Crane (copy)' })).toBeOnTheScreen();
  });

  it('keeps the Catalog open when a Duplicate completes after Go back', async () => {
    const { repository } = await launchDetail(CONTENT);
    const resolveWrite = deferNextWrite(repository);
    await pressButton('Duplicate');
    await pressButton('Go back');

    resolveWrite();
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Catalog' })).toBeOnTheScreen();
  });

  it('returns to the Catalog after Delete', async () => {
    await launchDetail(CONTENT);

    await pressButton('Delete');
    await pressButton('Delete blueprint');

    expect(screen.getByRole('heading', { name: 'Catalog' })).toBeOnTheScreen();
  });

  it('closes when it was reopened before its Delete completed', async () => {
    const { repository } = await launchDetail(CONTENT);
    const resolveWrite = deferNextWrite(repository);
    await pressButton('Delete');
    await pressButton('Delete blueprint');
    await pressButton('Go back');
    await pressButton(/^Test Crane,/);

    resolveWrite();
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Catalog' })).toBeOnTheScreen();
  });

  it('is kept when Delete is canceled', async () => {
    const { repository } = await launchDetail(CONTENT);

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(await repository.load('blueprints')).toEqual(CONTENT.blueprints);
  });

  it('stays open when Delete fails', async () => {
    const { repository } = await launchDetail(CONTENT);
    repository.failNextWrite();

    await pressButton('Delete');
    await pressButton('Delete blueprint');

    expect(screen.getByRole('heading', { name: 'Test Crane' })).toBeOnTheScreen();
  });

  it.each(['parts', 'steps'])('cannot be started without %s', async (collection) => {
    await launchDetail({ ...CONTENT, [collection]: [] });

    expect(screen.queryByRole('button', { name: 'Start Build' })).toBeNull();
    expect(screen.getByText(/needs at least one part and one step/)).toBeOnTheScreen();
  });
});

describe('build actions', () => {
  it('previews the steps without creating a session', async () => {
    const { repository } = await launchDetail(CONTENT);

    await pressButton('Preview steps');

    expect(screen.getByText('Instruction 1')).toBeOnTheScreen();
    expect(await repository.load('sessions')).toEqual([]);
  });

  it('offers no build options without an open session', async () => {
    await launchDetail(CONTENT);

    expect(screen.queryByRole('button', { name: 'Build options' })).toBeNull();
  });

  it('opens step 1 after Start over', async () => {
    await launchDetail(PAUSED_BUILD);

    await selectBuildOption('Start over');
    await pressButton('Start over');

    expect(screen.getByText('Instruction 1')).toBeOnTheScreen();
  });

  it('offers Start Build after Discard build', async () => {
    await launchDetail(PAUSED_BUILD);

    await selectBuildOption('Discard build');
    await pressButton('Discard build');

    expect(screen.getByRole('button', { name: 'Start Build' })).toBeOnTheScreen();
  });

  it.each(['Start over', 'Discard build'])(
    'keeps the session when "%s" is canceled',
    async (name) => {
      const { repository } = await launchDetail(PAUSED_BUILD);

      await selectBuildOption(name);
      await pressButton('Cancel');

      expect(await repository.load('sessions')).toEqual(PAUSED_BUILD.sessions);
    },
  );
});
