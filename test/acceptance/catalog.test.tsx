import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { bundledCatalog } from '@/repositories/bundledCatalog';
import { createBlueprintContent, createData, createSession } from '@test/factories';
import { pressButton, pressControl, renderApp, typeText } from '@test/renderApp';

const CONTENT = createData(
  createBlueprintContent(),
  createBlueprintContent({ id: 'tower', title: 'Test Tower', difficulty: 'expert' }),
);

function launchCatalog(changes = {}) {
  return renderApp(createData(CONTENT, changes));
}

function listCardTitles() {
  return screen
    .queryAllByRole('button', { name: /, [\d,]+ pieces?, / })
    .map((card) => card.props.accessibilityLabel.split(',')[0])
    .sort();
}

async function selectFilter(group, label) {
  await pressButton(group);
  await pressControl(/checkbox|radio/, label);
  await pressButton(/^Show \d+ model/);
}

describe('category tiles', () => {
  it('open a collection with only the blueprints of their category', async () => {
    const robots = bundledCatalog.blueprints.filter(({ category }) => category === 'robots');
    await renderApp(createBlueprintContent({ title: 'Test Robot', category: 'robots' }), {
      bundledCatalog,
    });

    await pressButton(/^Robots,/);

    expect(listCardTitles()).toEqual([...robots.map(({ title }) => title), 'Test Robot'].sort());
  });

  it('keep their counts while a filter is active', async () => {
    await launchCatalog();

    await selectFilter('Difficulty', 'Expert');

    expect(screen.getByRole('button', { name: 'Vehicles, 2 models' })).toBeOnTheScreen();
  });
});

describe('cards', () => {
  it('are named by title, category, difficulty, pieces, time and progress', async () => {
    await launchCatalog();

    const name = 'Test Crane, Vehicles, Beginner, 8 pieces, 20 min, Not started';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('show the progress of an open build', async () => {
    await launchCatalog({ sessions: [createSession({ currentStep: 3 })] });

    expect(screen.getByRole('button', { name: /^Test Crane,/ })).toHaveTextContent(/50%/);
  });

  it('mark a completed blueprint', async () => {
    await launchCatalog({ sessions: [createSession({ state: 'completed' })] });

    expect(screen.getByRole('button', { name: /^Test Crane,/ })).toHaveTextContent(/Built/);
  });

  it('toggle the favorite', async () => {
    await launchCatalog();

    await pressButton('Favorite Test Crane');

    expect(screen.getByRole('button', { name: 'Favorite Test Crane' })).toBeSelected();
  });
});

describe('search', () => {
  it('narrows the cards', async () => {
    await launchCatalog();

    await typeText('Search models', 'TOWER  test');

    expect(listCardTitles()).toEqual(['Test Tower']);
  });

  it('keeps its field mounted when the last result disappears', async () => {
    await launchCatalog();
    const field = screen.getByLabelText('Search models');

    await typeText('Search models', 'zeppelin');

    expect(field).toBeOnTheScreen();
  });

  it('announces its result count to a screen reader', async () => {
    await launchCatalog();

    await typeText('Search models', 'tower');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 model');
  });

  it('says when nothing matches', async () => {
    await launchCatalog();

    await typeText('Search models', 'zeppelin');

    expect(screen.getByText('No models match')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('narrow the cards', async () => {
    await launchCatalog({ sessions: [createSession({ blueprintId: 'tower' })] });

    await selectFilter('Status', 'In progress');

    expect(listCardTitles()).toEqual(['Test Tower']);
  });

  it('show their result count in the sheet', async () => {
    await launchCatalog();

    await pressButton('Difficulty');
    await pressControl('checkbox', 'Expert');

    expect(screen.getByRole('button', { name: 'Show 1 model' })).toBeOnTheScreen();
  });

  it('accept a second option of an active group', async () => {
    await launchCatalog();
    await selectFilter('Difficulty', 'Expert');

    await selectFilter('Difficulty', 'Beginner');

    expect(listCardTitles()).toEqual(['Test Crane', 'Test Tower']);
  });

  it('drop the time limit on Any time', async () => {
    await launchCatalog();
    await selectFilter('Time', 'Up to 15 min');

    await selectFilter('Time', 'Any time');

    expect(listCardTitles()).toEqual(['Test Crane', 'Test Tower']);
  });

  it('can be cleared while they have results', async () => {
    await launchCatalog();
    await selectFilter('Difficulty', 'Expert');

    await pressButton('Clear filters');

    expect(listCardTitles()).toEqual(['Test Crane', 'Test Tower']);
  });

  it('are removed by their chip', async () => {
    await launchCatalog();
    await selectFilter('Difficulty', 'Expert');

    await pressButton('Remove filter Expert');

    expect(listCardTitles()).toEqual(['Test Crane', 'Test Tower']);
  });

  it('are cleared together with the search text', async () => {
    await launchCatalog();
    await selectFilter('Difficulty', 'Expert');
    await typeText('Search models', 'crane');

    await pressButton('Clear filters');

    expect(listCardTitles()).toEqual(['Test Crane', 'Test Tower']);
  });
});

describe('draft cards', () => {
  /** Each draft is a day newer than the one before it. */
  function launchWithDrafts(titles) {
    const drafts = titles.map((title, index) => ({
      blueprintId: `draft-${index}`,
      title,
      category: 'micro',
      difficulty: 'beginner',
      estMinutes: '',
      updatedAt: `2026-03-0${index + 1}T12:00:00.000Z`,
    }));
    return launchCatalog({ drafts });
  }

  function listDraftTitles() {
    return screen
      .getAllByRole('button', { name: /^Continue unfinished blueprint/ })
      .map((card) => card.props.accessibilityLabel.split(': ')[1]);
  }

  it('list two drafts, newest first', async () => {
    await launchWithDrafts(['Barge', 'Kite']);

    expect(listDraftTitles()).toEqual(['Kite', 'Barge']);
  });

  it('collapse three drafts to the newest', async () => {
    await launchWithDrafts(['Barge', 'Kite', 'Sled']);

    expect(listDraftTitles()).toEqual(['Sled']);
  });

  it('expand to every draft', async () => {
    await launchWithDrafts(['Barge', 'Kite', 'Sled']);

    await pressButton('Show 2 more drafts');

    expect(listDraftTitles()).toEqual(['Sled', 'Kite', 'Barge']);
  });
});
