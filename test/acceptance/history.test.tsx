import {
  createBlueprintContent,
  createData,
  createHistoryEntry,
  createSession,
} from '@test/factories';
import { listRowLabels } from '@test/listRowLabels';
import { flushUpdates, openTab, pressButton, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const ROW_NAME_PATTERN = /, finished /;
const BARGE_LABEL = 'Barge, finished Feb 20, 2026, 1 h 5 min, 3 sessions';
const TOWER_LABEL = 'Tower, finished Mar 9, 2026, <1 min, 1 session';

const history = [
  createHistoryEntry({
    id: 'barge-entry',
    blueprintId: 'barge',
    titleSnapshot: 'Barge',
    pieceCount: 100,
    finishedAt: '2026-02-20T12:00:00.000Z',
    activeSeconds: 3900,
    sessionCount: 3,
  }),
  createHistoryEntry({
    id: 'tower-entry',
    blueprintId: 'tower',
    titleSnapshot: 'Tower',
    pieceCount: 20,
    finishedAt: '2026-03-09T12:00:00.000Z',
    activeSeconds: 59,
  }),
];

async function openHistory(data = { history }) {
  const dependencies = await renderApp(data);
  await openTab('History');
  return dependencies;
}

async function requestBargeDeletion() {
  const event = { nativeEvent: { actionName: 'delete' } };
  fireEvent(screen.getByRole('button', { name: BARGE_LABEL }), 'accessibilityAction', event);
  await flushUpdates();
}

describe('History list', () => {
  it('shows the date, duration and session count of each build, newest first', async () => {
    await openHistory();

    expect(listRowLabels(ROW_NAME_PATTERN)).toEqual([TOWER_LABEL, BARGE_LABEL]);
  });

  it('has a heading for each month', async () => {
    await openHistory();

    expect(screen.getByRole('heading', { name: 'March 2026' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'February 2026' })).toBeOnTheScreen();
  });

  it('says what will appear while it is empty', async () => {
    await openHistory({ history: [] });

    expect(screen.getByText('Finished builds will appear here.')).toBeOnTheScreen();
  });
});

describe('finishing a build', () => {
  async function finishBuild() {
    const { advanceClock } = await renderApp(
      createData(createBlueprintContent({ partCount: 4, stepCount: 4 }), {
        history,
        sessions: [createSession({ currentStep: 4, activeSeconds: 600 })],
      }),
    );
    // Both tabs are mounted first, so the tests also cover their refresh.
    await openTab('History');
    await openTab('Stats');
    await openTab('Catalog');
    await pressButton(/^Resume Test Crane/);
    advanceClock(120);
    await screen.findByRole('button', { name: 'Finish', disabled: false });
    await pressButton('Finish');
    await pressButton('See it in History');
  }

  it('adds an entry with its duration at the top of History', async () => {
    await finishBuild();

    expect(listRowLabels(ROW_NAME_PATTERN)).toEqual([
      'Test Crane, finished Mar 10, 2026, 12 min, 2 sessions',
      TOWER_LABEL,
      BARGE_LABEL,
    ]);
  });

  it('adds one build and its pieces to Stats', async () => {
    await finishBuild();

    await openTab('Stats');

    expect(screen.getByLabelText('Builds completed: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pieces placed: 128')).toBeOnTheScreen();
  });
});

describe('deleting an entry with the accessibility action', () => {
  it('warns that the totals will drop', async () => {
    await openHistory();

    await requestBargeDeletion();

    expect(
      screen.getByText(/totals in Stats will drop by 1 build, 100 pieces and 1 h 5 min/),
    ).toBeOnTheScreen();
  });

  it('removes the entry after confirmation', async () => {
    await openHistory();
    await requestBargeDeletion();

    await pressButton('Delete');

    expect(listRowLabels(ROW_NAME_PATTERN)).toEqual([TOWER_LABEL]);
  });

  it('lowers the totals in Stats', async () => {
    await openHistory();
    await requestBargeDeletion();
    await pressButton('Delete');

    await openTab('Stats');

    expect(screen.getByLabelText('Builds completed: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pieces placed: 20')).toBeOnTheScreen();
    expect(screen.getByLabelText('Build minutes: 1')).toBeOnTheScreen();
  });

  it('keeps the entry on Cancel', async () => {
    await openHistory();
    await requestBargeDeletion();

    await pressButton('Cancel');

    expect(listRowLabels(ROW_NAME_PATTERN)).toContain(BARGE_LABEL);
  });

  it('keeps the entry when the write fails', async () => {
    const { repository } = await openHistory();
    await requestBargeDeletion();
    repository.failNextWrite();

    await pressButton('Delete');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(listRowLabels(ROW_NAME_PATTERN)).toContain(BARGE_LABEL);
  });
});
