import { createBlueprintContent, createData, createFavorite, createSession } from '@test/factories';
import { listRowLabels } from '@test/listRowLabels';
import { openBlueprint } from '@test/openBlueprint';
import { openTab, pressButton, pressControl, renderApp } from '@test/renderApp';
import { screen, within } from '@testing-library/react-native';

function createFavoriteRecords(title, addedDate, session = undefined) {
  const blueprintId = title.toLowerCase();
  return {
    ...createBlueprintContent({ id: blueprintId, title, stepCount: 4 }),
    favorites: [createFavorite({ blueprintId, addedAt: `${addedDate}T12:00:00.000Z` })],
    sessions: session ? [createSession({ id: blueprintId, blueprintId, ...session })] : [],
  };
}

const THREE_FAVORITES = createData(
  createFavoriteRecords('Barge', '2026-03-02'),
  createFavoriteRecords('Crane', '2026-03-03', { currentStep: 3 }),
  createFavoriteRecords('Tower', '2026-03-01', { state: 'completed', currentStep: 4 }),
);

async function openVault(data = THREE_FAVORITES) {
  const dependencies = await renderApp(data);
  await openTab('Vault');
  return dependencies;
}

function listTitles() {
  return listRowLabels(/%$/).map((label) => label.split(',')[0]);
}

describe('Vault sorting', () => {
  it('orders favorites 100%, 50%, 0% when Most progress is chosen', async () => {
    await openVault();
    await pressControl('radio', 'Recent');

    await pressControl('radio', 'Most progress');

    expect(listRowLabels(/%$/)).toEqual([
      'Tower, Completed, 100%',
      'Crane, Step 3 of 4, 50%',
      'Barge, Not started · 20 min, 0%',
    ]);
  });

  it('selects Most progress by default', async () => {
    await openVault();

    expect(screen.getByRole('radio', { name: 'Most progress' })).toBeChecked();
  });

  it.each([
    ['Least progress', ['Barge', 'Crane', 'Tower']],
    ['Recent', ['Crane', 'Barge', 'Tower']],
  ])('reorders favorites when %s is chosen', async (segmentLabel, expectedTitles) => {
    await openVault();

    await pressControl('radio', segmentLabel);

    expect(listTitles()).toEqual(expectedTitles);
  });
});

describe('Vault rows', () => {
  it('lists a blueprint that was favorited on its detail screen', async () => {
    await openVault(createBlueprintContent({ title: 'Test Crane' }));
    await openTab('Catalog');
    await openBlueprint('Test Crane');

    await pressButton('Favorite');
    await pressButton('Go back');
    await openTab('Vault');

    expect(listTitles()).toEqual(['Test Crane']);
  });

  it('opens the blueprint', async () => {
    await openVault();

    await pressButton(/^Crane,/);

    expect(screen.getByRole('button', { name: 'Resume Build' })).toBeOnTheScreen();
  });

  it('keeps the remove button outside the card, where a screen reader reaches it', async () => {
    await openVault();

    const card = screen.getByRole('button', { name: /^Crane,/ });

    expect(screen.getByLabelText('Remove Crane from Vault')).toBeOnTheScreen();
    expect(within(card).queryByLabelText('Remove Crane from Vault')).toBeNull();
  });
});

describe('removing a favorite', () => {
  it('removes its row', async () => {
    await openVault();

    await pressButton('Remove Barge from Vault');

    expect(listTitles()).toEqual(['Tower', 'Crane']);
  });

  it('returns it to its former index on Undo', async () => {
    await openVault();
    await pressControl('radio', 'Recent');
    await pressButton('Remove Barge from Vault');

    await pressButton('Undo');

    expect(listTitles()).toEqual(['Crane', 'Barge', 'Tower']);
  });

  it('can be undone after it has emptied the Vault', async () => {
    await openVault(createFavoriteRecords('Barge', '2026-03-02'));
    await pressButton('Remove Barge from Vault');

    await pressButton('Undo');

    expect(listTitles()).toEqual(['Barge']);
  });

  it('keeps the row when the write fails', async () => {
    const { repository } = await openVault();
    repository.failNextWrite();

    await pressButton('Remove Barge from Vault');

    expect(listTitles()).toContain('Barge');
  });

  it('offers no Undo when the write fails', async () => {
    const { repository } = await openVault();
    repository.failNextWrite();

    await pressButton('Remove Barge from Vault');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('empty Vault', () => {
  it('says how to add a favorite', async () => {
    await openVault({});

    expect(screen.getByText('Tap the heart on any blueprint to keep it here.')).toBeOnTheScreen();
  });

  it('leads to the catalog', async () => {
    await openVault({});

    await pressButton('Browse the catalog');

    expect(screen.getByLabelText('Search models')).toBeOnTheScreen();
  });
});
