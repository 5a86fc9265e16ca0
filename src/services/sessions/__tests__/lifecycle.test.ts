import {
  BLUEPRINT_ID,
  createBlueprintContent,
  createData,
  createPartCheck,
  createRuleContext,
  createSession,
  createStepLog,
  SESSION_ID,
  START_TIME,
} from '@test/factories';

import {
  discardBuild,
  pauseBuild,
  pauseInterruptedBuilds,
  restartBuild,
  startBuild,
} from '../lifecycle';

const INPUT = { blueprintId: BLUEPRINT_ID };

function createBuild(sessionOverrides, records = {}) {
  return createData(
    createBlueprintContent(),
    { sessions: [createSession(sessionOverrides)] },
    records,
  );
}

describe('startBuild', () => {
  it('creates session number 1, in progress at step 1', () => {
    const { sessions } = startBuild(
      createData(createBlueprintContent()),
      INPUT,
      createRuleContext(),
    );

    expect(sessions).toEqual([createSession({ id: expect.any(String), state: 'in_progress' })]);
  });

  it('reuses the session that a part check created', () => {
    const context = createRuleContext(60);

    const { sessions } = startBuild(createBuild({ state: 'not_started' }), INPUT, context);

    expect(sessions).toMatchObject([
      {
        id: SESSION_ID,
        state: 'in_progress',
        sessionCount: 1,
        startedAt: context.now.toISOString(),
      },
    ]);
  });

  it('resumes a paused build at its current step and adds no time', () => {
    const context = createRuleContext(60);

    const { sessions } = startBuild(createBuild({ currentStep: 3 }), INPUT, context);

    expect(sessions).toMatchObject([
      {
        state: 'in_progress',
        currentStep: 3,
        activeSeconds: 0,
        startedAt: START_TIME,
        lastActiveAt: context.now.toISOString(),
      },
    ]);
  });

  it.each([
    ['paused', 1, 2],
    ['paused', 86_400, 2],
    ['in_progress', 1800, 1],
    ['in_progress', 1800.001, 2],
    ['not_started', 1800, 1],
    ['not_started', 1801, 2],
  ])('takes a %s build, after %d s, to session number %d', (state, gapSeconds, expectedCount) => {
    const { sessions } = startBuild(createBuild({ state }), INPUT, createRuleContext(gapSeconds));

    expect(sessions[0].sessionCount).toBe(expectedCount);
  });

  it('pauses another build without changing its time', () => {
    const data = createBuild({ blueprintId: 'other', state: 'in_progress' });

    const { sessions } = startBuild(data, INPUT, createRuleContext(90));

    expect(sessions[0]).toEqual({ ...data.sessions[0], state: 'paused' });
  });

  it('builds again in a new session and leaves the completed one as it is', () => {
    const data = createBuild({ state: 'completed', currentStep: 4 });

    const { sessions } = startBuild(data, INPUT, createRuleContext(60));

    expect(sessions[0]).toBe(data.sessions[0]);
    expect(sessions[1]).toMatchObject({ state: 'in_progress', currentStep: 1, sessionCount: 1 });
  });

  it('continues an unfinished session of a model that was completed before', () => {
    const data = createBuild(
      { state: 'completed' },
      { sessions: [createSession({ id: 'second', currentStep: 2 })] },
    );

    const { sessions } = startBuild(data, INPUT, createRuleContext());

    expect(sessions).toMatchObject([{ state: 'completed' }, { id: 'second', currentStep: 2 }]);
  });

  it('ignores a deleted blueprint', () => {
    expect(startBuild(createData(), INPUT, createRuleContext())).toEqual({});
  });
});

describe('pauseBuild', () => {
  it('pauses and adds the time since the last tap', () => {
    const context = createRuleContext(45);

    const { sessions } = pauseBuild(createBuild({ state: 'in_progress' }), INPUT, context);

    expect(sessions).toMatchObject([
      { state: 'paused', activeSeconds: 45, lastActiveAt: context.now.toISOString() },
    ]);
  });

  it('starts no new session number after a long gap', () => {
    const { sessions } = pauseBuild(
      createBuild({ state: 'in_progress' }),
      INPUT,
      createRuleContext(7200),
    );

    expect(sessions[0].sessionCount).toBe(1);
  });

  it.each(['not_started', 'paused', 'completed'])('ignores a %s session', (state) => {
    expect(pauseBuild(createBuild({ state }), INPUT, createRuleContext(45))).toEqual({});
  });
});

describe('pauseInterruptedBuilds', () => {
  it('changes only the state of a build in progress', () => {
    const { sessions } = pauseInterruptedBuilds(createBuild({ state: 'in_progress' }));

    expect(sessions).toEqual([createSession({ state: 'paused' })]);
  });

  it.each(['not_started', 'paused', 'completed'])('ignores a %s session', (state) => {
    expect(pauseInterruptedBuilds(createBuild({ state }))).toEqual({});
  });
});

describe('discardBuild', () => {
  it('removes the session and its checks, and no step log', () => {
    const otherCheck = createPartCheck({ sessionId: 'other' });
    const data = createBuild(
      {},
      { partChecks: [createPartCheck(), otherCheck], stepLogs: [createStepLog()] },
    );

    expect(discardBuild(data, INPUT)).toEqual({ sessions: [], partChecks: [otherCheck] });
  });

  it('keeps a completed session', () => {
    expect(discardBuild(createBuild({ state: 'completed' }), INPUT)).toEqual({});
  });
});

describe('restartBuild', () => {
  const data = createBuild(
    { currentStep: 3, activeSeconds: 500, sessionCount: 4 },
    { partChecks: [createPartCheck()], stepLogs: [createStepLog()] },
  );

  it('starts at step 1 with no time and no checks, and removes no step log', () => {
    expect(restartBuild(data, INPUT, createRuleContext())).toEqual({
      sessions: [createSession({ id: expect.any(String), state: 'in_progress' })],
      partChecks: [],
    });
  });

  it('uses a new session id, so that steps are logged again', () => {
    expect(restartBuild(data, INPUT, createRuleContext()).sessions[0].id).not.toBe(SESSION_ID);
  });
});
