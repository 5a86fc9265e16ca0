import { fireEvent, screen } from '@testing-library/react-native';

import * as checkboxModule from '@/components/shared/Checkbox';
import * as catalogAssets from '@/repositories/bundledCatalog';
import { sumBy } from '@/utils/collections';
import { getBundledContent } from '@test/bundledContent';
import {
  createBlueprintContent,
  createData,
  createPartCheck,
  createSession,
} from '@test/factories';
import { launchDetail } from '@test/launchDetail';
import { openBlueprint } from '@test/openBlueprint';
import { flushUpdates, pressButton, pressControl, renderApp, typeText } from '@test/renderApp';

const CONTENT = createBlueprintContent({ partCount: 4 });
const PAUSED_BUILD = createData(CONTENT, {
  sessions: [createSession()],
  partChecks: [createPartCheck()],
});
// A beginner model is small enough for the list to mount every row of a stage.
const STAGED_MODEL = catalogAssets.bundledCatalog.blueprints.find(
  ({ id, difficulty }) => catalogAssets.getStages(id).length > 1 && difficulty === 'beginner',
);

afterEach(() => jest.restoreAllMocks());

async function launchChecklist(data, elapsedSeconds = 0) {
  const dependencies = await renderApp(data);
  dependencies.advanceClock(elapsedSeconds);
  await openBlueprint(data.blueprints[0].title);
  await pressButton('Parts Checklist');
  return dependencies;
}

async function pressParts(...partNumbers) {
  for (const partNumber of partNumbers) {
    await pressControl('checkbox', new RegExp(`^Part ${partNumber},`));
  }
}

function listCheckboxLabels(options = {}) {
  return screen.queryAllByRole('checkbox', options).map((row) => row.props.accessibilityLabel);
}

function listPartNames(options = {}) {
  return listCheckboxLabels(options)
    .map((label) => label.split(',')[0])
    .sort();
}

describe('recap', () => {
  it('lists the parts of session 1 after Pause and Resume', async () => {
    await launchDetail(CONTENT);
    await pressButton('Start Build');
    await pressButton('Parts Checklist');
    await pressParts(1, 2, 3);
    await pressButton('Go back');
    await pressButton('Pause');
    await pressButton('Resume Build');
    await pressButton('Parts Checklist');

    expect(screen.getByText('Last session you readied: Part 1, Part 2, Part 3')).toBeOnTheScreen();
    expect(screen.getByText('3 of 4 ready')).toBeOnTheScreen();
  });

  it('is absent while a recently paused build is only viewed', async () => {
    await launchChecklist(PAUSED_BUILD, 1800);

    expect(screen.queryByText(/^Last session/)).toBeNull();
  });

  it('appears when a check resumes a paused build', async () => {
    await launchChecklist(PAUSED_BUILD);
    await pressParts(2);

    expect(screen.getByText('Last session you readied: Part 1')).toBeOnTheScreen();
  });

  it("lists yesterday's parts on opening", async () => {
    await launchChecklist(PAUSED_BUILD, 86_400);

    expect(screen.getByText('Last session you readied: Part 1')).toBeOnTheScreen();
  });
});

describe('checking', () => {
  it('counts every tap of a burst', async () => {
    await launchChecklist(CONTENT);

    for (const name of [/^Part 1/, /^Part 2/, /^Part 3/, /^Part 2/]) {
      fireEvent.press(screen.getByRole('checkbox', { name }));
    }
    await flushUpdates();

    expect(listPartNames({ checked: true })).toEqual(['Part 1', 'Part 3']);
  });

  it.each(['All', 'Still needed'])('renders no other row under "%s"', async (filterName) => {
    const renderCheckbox = jest.spyOn(checkboxModule, 'Checkbox');
    await launchChecklist(PAUSED_BUILD);
    await pressControl('radio', filterName);
    renderCheckbox.mockClear();

    await pressParts(2);

    expect(renderCheckbox).toHaveBeenCalledTimes(1);
  });

  it('leaves the part unchecked when the write fails', async () => {
    const { repository } = await launchChecklist(CONTENT);
    repository.failNextWrite();

    await pressParts(1);

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(listPartNames({ checked: true })).toEqual([]);
  });

  it('mounts only the visible rows of 1,000 parts', async () => {
    await launchChecklist(createBlueprintContent({ partCount: 1000 }));

    expect(screen.getByText('0 of 1,000 ready')).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox').length).toBeLessThan(100);
  });
});

describe('Mark all and Reset', () => {
  it('marks every part', async () => {
    await launchChecklist(CONTENT);
    await pressButton('Mark all');

    expect(screen.getByText('4 of 4 ready')).toBeOnTheScreen();
  });

  it('returns to the earlier checks on Undo', async () => {
    await launchChecklist(PAUSED_BUILD);
    await pressButton('Mark all');
    await pressButton('Undo');

    expect(listPartNames({ checked: true })).toEqual(['Part 1']);
  });

  it.each([
    ['Reset', []],
    ['Cancel', ['Part 1']],
  ])('asks before a reset, and after "%s" has %j checked', async (answer, expectedNames) => {
    await launchChecklist(PAUSED_BUILD);
    await pressButton('Reset');
    await pressButton(answer);

    expect(listPartNames({ checked: true })).toEqual(expectedNames);
  });
});

describe('filters', () => {
  it('hides earlier checks under "Still needed"', async () => {
    await launchChecklist(PAUSED_BUILD);
    await pressControl('radio', 'Still needed');

    expect(listPartNames()).toEqual(['Part 2', 'Part 3', 'Part 4']);
  });

  it('keeps a row that is checked under "Still needed"', async () => {
    await launchChecklist(PAUSED_BUILD);
    await pressControl('radio', 'Still needed');
    await pressParts(2);

    expect(listPartNames({ checked: true })).toEqual(['Part 2']);
  });

  it('lists a part under "Still needed" again after Reset', async () => {
    await launchChecklist(PAUSED_BUILD);
    await pressControl('radio', 'Still needed');
    await pressButton('Reset');
    await pressButton('Reset');
    await pressParts(1);

    expect(listPartNames()).toContain('Part 1');
  });

  it('says so when no part is still needed', async () => {
    await launchChecklist(CONTENT);
    await pressButton('Mark all');
    await pressControl('radio', 'Still needed');

    expect(screen.getByText('Nothing left to find')).toBeOnTheScreen();
  });

  it('narrows the list to a search', async () => {
    await launchChecklist(CONTENT);
    await pressButton('Search parts');
    await typeText('Search parts', ' 3 RED');

    expect(listPartNames()).toEqual(['Part 3']);
  });

  it('offers a way back from a search with no match', async () => {
    await launchChecklist(CONTENT);
    await pressButton('Search parts');
    await typeText('Search parts', 'propeller');
    await pressButton('Show all parts');

    expect(listPartNames()).toHaveLength(4);
  });

  it('has no stage filter for a model without stages', async () => {
    await launchChecklist(CONTENT);

    expect(screen.queryByRole('radio', { name: 'This stage' })).toBeNull();
  });

  it('offers "This stage" without loading the geometry', async () => {
    const loadGeometry = jest.spyOn(catalogAssets, 'loadGeometry');
    await launchChecklist(getBundledContent(STAGED_MODEL.id));

    await pressControl('radio', 'This stage');

    expect(loadGeometry).not.toHaveBeenCalled();
  });

  it('lists the pieces of the current stage under "This stage"', async () => {
    const { stages, placements } = catalogAssets.loadGeometry(STAGED_MODEL.id);
    const currentStep = stages.at(-1).firstStepIndex;
    await launchChecklist({
      ...getBundledContent(STAGED_MODEL.id),
      sessions: [createSession({ blueprintId: STAGED_MODEL.id, currentStep })],
    });

    await pressControl('radio', 'This stage');

    const pieceCount = sumBy(listCheckboxLabels(), (label) => Number(/(\d+) piece/.exec(label)[1]));
    expect(pieceCount).toBe(placements.filter(({ stepIndex }) => stepIndex >= currentStep).length);
  });
});

describe('navigation', () => {
  it('starts the build with no part checked', async () => {
    await launchChecklist(CONTENT);
    await pressButton('Start Build');

    expect(screen.getByText('Instruction 1')).toBeOnTheScreen();
  });

  it('returns to the Build Steps that opened it, so that Pause leads to Detail', async () => {
    await launchChecklist(CONTENT);
    await pressButton('Start Build');
    await pressButton('Parts Checklist');
    await pressButton('Resume Build');
    await pressButton('Pause');

    expect(screen.getByRole('heading', { name: 'Test Crane' })).toBeOnTheScreen();
  });

  it('does not pause the build on leaving', async () => {
    const { repository } = await launchChecklist(PAUSED_BUILD);
    await pressParts(2);
    await pressButton('Go back');

    expect(await repository.load('sessions')).toMatchObject([{ state: 'in_progress' }]);
  });

  it('adds no active time', async () => {
    const { repository, advanceClock } = await launchChecklist(CONTENT);
    await pressButton('Start Build');
    advanceClock(10);
    await pressButton('Parts Checklist');
    advanceClock(100);
    await pressParts(1);
    advanceClock(100);
    await pressButton('Resume Build');
    advanceClock(5);
    await pressButton('Pause');

    expect(await repository.load('sessions')).toMatchObject([{ activeSeconds: 15 }]);
  });

  it('keeps the screen awake until it is left', async () => {
    const { keepScreenAwake } = await launchChecklist(CONTENT);
    const releaseScreen = keepScreenAwake.mock.results[0].value;
    expect(releaseScreen).not.toHaveBeenCalled();

    await pressButton('Go back');

    expect(releaseScreen).toHaveBeenCalledTimes(1);
  });
});
