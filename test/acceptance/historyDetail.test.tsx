import {
  createBlueprintContent,
  createData,
  createHistoryEntry,
  createPartCheck,
  createSession,
} from '@test/factories';
import { openTab, pressButton, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const content = createBlueprintContent({ partCount: 4, stepCount: 4, estMinutes: 45 });
const completedBuild = { sessions: [createSession({ state: 'completed', currentStep: 4 })] };
const openBuild = { sessions: [createSession({ id: 'session-2', currentStep: 3 })] };

async function openHistoryDetail(records, entry = createHistoryEntry()) {
  const dependencies = await renderApp(createData(...records, { history: [entry] }));
  await openTab('History');
  await pressButton(/^Test Crane, finished/);
  return dependencies;
}

describe('time comparison', () => {
  it('sets the actual time against the estimate that applied at Finish', async () => {
    await openHistoryDetail([content], createHistoryEntry({ activeSeconds: 900, estMinutes: 20 }));

    expect(screen.getByRole('img', { name: 'Your time: 15 min' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Estimated: 20 min' })).toBeOnTheScreen();
  });

  it.each([
    [900, '5 min under the estimate'],
    [1200, 'Right on the estimate'],
    [5400, '1 h 10 min over the estimate'],
  ])('describes %i seconds against 20 minutes as "%s"', async (activeSeconds, expectedText) => {
    await openHistoryDetail([content], createHistoryEntry({ activeSeconds, estMinutes: 20 }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Build again', () => {
  it('starts at step 1', async () => {
    await openHistoryDetail([content, completedBuild]);

    await pressButton('Build again');

    expect(screen.getByText('Instruction 1')).toBeOnTheScreen();
  });

  it('starts with no checked parts', async () => {
    await openHistoryDetail([content, completedBuild, { partChecks: [createPartCheck()] }]);
    await pressButton('Build again');

    await pressButton('Parts Checklist');

    expect(screen.getByText('0 of 4 ready')).toBeOnTheScreen();
  });

  it('says when it will continue an unfinished session', async () => {
    await openHistoryDetail([content, completedBuild, openBuild]);

    expect(screen.getByText('Continues your build in progress at step 3.')).toBeOnTheScreen();
  });

  it('continues an unfinished session', async () => {
    await openHistoryDetail([content, completedBuild, openBuild]);

    await pressButton('Build again');

    expect(screen.getByText('Instruction 3')).toBeOnTheScreen();
  });

  it('returns to Blueprint Detail on Pause', async () => {
    await openHistoryDetail([content, completedBuild]);
    await pressButton('Build again');

    await pressButton('Pause');

    expect(screen.getByRole('button', { name: 'Resume Build' })).toBeOnTheScreen();
  });

  it('is disabled, with the reason, for a deleted blueprint', async () => {
    await openHistoryDetail([]);

    expect(screen.getByRole('button', { name: 'Build again' })).toBeDisabled();
    expect(
      screen.getByText("This blueprint was deleted, so it can't be built again."),
    ).toBeOnTheScreen();
  });
});

describe('Delete from History', () => {
  it('returns to the list without the entry', async () => {
    await openHistoryDetail([content]);
    await pressButton('Delete from History');

    await pressButton('Delete');

    expect(screen.getByText('Finished builds will appear here.')).toBeOnTheScreen();
  });

  it('stays on the entry after Cancel', async () => {
    await openHistoryDetail([content]);
    await pressButton('Delete from History');

    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: 'Test Crane' })).toBeOnTheScreen();
  });
});
