import {
  BLUEPRINT_ID,
  createBlueprintContent,
  createData,
  createFavorite,
  createHistoryEntry,
  createSession,
} from '@test/factories';
import { LARGEST_BLUEPRINT } from '@test/largestBlueprint';
import { openBlueprint } from '@test/openBlueprint';
import { openTab, pressButton, pressControl, renderApp, typeText } from '@test/renderApp';

import * as catalogAssets from '@/repositories/bundledCatalog';
import * as search from '@/services/catalogSearch/searchCatalog';
import * as history from '@/services/history';
import * as stats from '@/services/stats/calculateStats';
import * as vault from '@/services/vault';

afterEach(() => jest.restoreAllMocks());

async function visitEveryTab() {
  for (const name of ['Vault', 'History', 'Stats', 'Catalog']) {
    await openTab(name);
  }
}

function createActivity(blueprintId) {
  return {
    sessions: [createSession({ blueprintId })],
    favorites: [createFavorite({ blueprintId })],
    history: [createHistoryEntry({ blueprintId })],
  };
}

describe('a hidden tab', () => {
  let spiesByTab;

  function listRecomputedTabs() {
    return Object.keys(spiesByTab).filter((name) => spiesByTab[name].mock.calls.length > 0);
  }

  beforeEach(async () => {
    await renderApp(createData(createBlueprintContent(), createActivity(BLUEPRINT_ID)));
    await visitEveryTab();
    await openBlueprint('Test Crane');
    spiesByTab = {
      Catalog: jest.spyOn(search, 'searchCatalog'),
      Vault: jest.spyOn(vault, 'listVaultItems'),
      History: jest.spyOn(history, 'listHistoryItems'),
      Stats: jest.spyOn(stats, 'calculateStats'),
    };
  });

  it('does not recompute for a part check', async () => {
    await pressButton('Parts Checklist');
    await pressControl('checkbox', /^Part 1,/);

    expect(listRecomputedTabs()).toEqual([]);
  });

  it('does not recompute for a keystroke in the editor', async () => {
    await pressButton('Edit');
    await typeText('Title', 'Test Crane!');

    expect(listRecomputedTabs()).toEqual([]);
  });

  it('does not recompute for Next', async () => {
    await pressButton('Resume Build');
    await pressButton('Next');

    expect(listRecomputedTabs()).toEqual([]);
  });

  it('recomputes when it is shown again', async () => {
    await pressButton('Resume Build');
    await pressButton('Pause');
    await pressButton('Go back');
    await openTab('Stats');

    expect(listRecomputedTabs()).toEqual(['Catalog', 'Stats']);
  });
});

it('loads no geometry for the launch or for any tab', async () => {
  const loadGeometry = jest.spyOn(catalogAssets, 'loadGeometry');
  const { bundledCatalog } = catalogAssets;

  await renderApp(createActivity(LARGEST_BLUEPRINT.id), { bundledCatalog });
  await visitEveryTab();

  expect(loadGeometry).not.toHaveBeenCalled();
});
