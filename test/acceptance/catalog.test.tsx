import { screen } from '@testing-library/react-native';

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
  await pressControl('checkbox', label);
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
