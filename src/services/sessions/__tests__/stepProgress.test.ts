import {
  BLUEPRINT_ID,
  createBlueprintContent,
  createData,
  createFavorite,
  createHistoryEntry,
  createNote,
  createPartCheck,
  createRuleContext,
  createSession,
  createStepLog,
  SESSION_ID,
} from '@test/factories';
import { setTimeZone } from '@test/setTimeZone';

import { completeStep, continueFromStep, recordStepActivity } from '../stepProgress';

function createBuild(sessionOverrides = {}, records = {}) {
  const session = createSession({ state: 'in_progress', ...sessionOverrides });
  return createData(createBlueprintContent({ stepCount: 4 }), { sessions: [session] }, records);
}

function applyStepRule(rule, data, stepIndex, secondsAfterStart = 0) {
  const input = { blueprintId: BLUEPRINT_ID, stepIndex };
  return { ...data, ...rule(data, input, createRuleContext(secondsAfterStart)) };
}

describe('completeStep', () => {
  it('logs the current step and advances', () => {
    const data = applyStepRule(completeStep, createBuild(), 1);

    expect(data.sessions[0].currentStep).toBe(2);
    expect(data.stepLogs).toMatchObject([
      { sessionId: SESSION_ID, stepId: 'crane-step-1', stepIndex: 1 },
    ]);
  });

  it('writes completedAt in local time with its UTC offset', () => {
    setTimeZone('Asia/Kolkata');

    const { stepLogs } = applyStepRule(completeStep, createBuild(), 1);

    expect(stepLogs[0].completedAt).toBe('2026-03-10T17:30:00.000+05:30');
  });

  it.each([0, 2, 4, 9])('neither logs nor advances for index %d while on step 3', (stepIndex) => {
    const data = applyStepRule(completeStep, createBuild({ currentStep: 3 }), stepIndex);

    expect(data).toMatchObject({ sessions: [{ currentStep: 3 }], stepLogs: [], history: [] });
  });

  it('resumes a paused build and then advances', () => {
    const data = applyStepRule(completeStep, createBuild({ state: 'paused' }), 1, 120);

    expect(data.sessions).toMatchObject([
      { state: 'in_progress', sessionCount: 2, currentStep: 2, activeSeconds: 0 },
    ]);
  });

  it('does not log a step again after an edit has moved it', () => {
    const data = applyStepRule(completeStep, createBuild(), 1);
    const [first, second, ...otherSteps] = data.steps;
    const steps = [{ ...first, index: 2 }, { ...second, index: 1 }, ...otherSteps];

    const result = applyStepRule(completeStep, { ...data, steps }, 2);

    expect(result.stepLogs).toHaveLength(1);
    expect(result.sessions[0].currentStep).toBe(3);
  });

  it('does not log a step that was logged before the launch', () => {
    const data = createBuild({}, { stepLogs: [createStepLog()] });

    expect(applyStepRule(completeStep, data, 1).stepLogs).toHaveLength(1);
  });

  it('logs a step that only another session has logged', () => {
    const data = applyStepRule(completeStep, createBuild(), 1);
    const sessions = [createSession({ id: 'second' })];

    expect(applyStepRule(completeStep, { ...data, sessions }, 1).stepLogs).toHaveLength(2);
  });

  it('reads no earlier log after the first Next', () => {
    const readField = jest.fn(Reflect.get);
    const earlierLog = new Proxy(createStepLog({ sessionId: 'earlier' }), { get: readField });
    const data = applyStepRule(completeStep, createBuild({}, { stepLogs: [earlierLog] }), 1);
    readField.mockClear();

    applyStepRule(completeStep, applyStepRule(completeStep, data, 2), 3);

    expect(readField).not.toHaveBeenCalled();
  });
});

describe('completeStep on the last step', () => {
  const build = createBuild(
    { currentStep: 4, activeSeconds: 100, sessionCount: 3 },
    { favorites: [createFavorite()], notes: [createNote()], partChecks: [createPartCheck()] },
  );
  const finished = applyStepRule(completeStep, build, 4, 20);

  it('completes the session and logs the step', () => {
    expect(finished).toMatchObject({
      sessions: [{ state: 'completed', currentStep: 4 }],
      stepLogs: [{ stepIndex: 4 }],
    });
  });

  it('writes a history entry that includes the time on the last step', () => {
    expect(finished.history).toEqual([
      createHistoryEntry({
        id: expect.any(String),
        finishedAt: createRuleContext(20).now.toISOString(),
        activeSeconds: 120,
        sessionCount: 3,
      }),
    ]);
  });

  it('keeps the favorite and the note', () => {
    expect(finished).toMatchObject({ favorites: [createFavorite()], notes: [createNote()] });
  });

  it('removes the checks of the completed session', () => {
    expect(finished.partChecks).toEqual([]);
  });

  it('finishes a session whose currentStep exceeds the step count', () => {
    const data = applyStepRule(completeStep, createBuild({ currentStep: 9 }), 4);

    expect(data.sessions[0].state).toBe('completed');
  });

  it('is idempotent', () => {
    expect(applyStepRule(completeStep, finished, 4, 21)).toEqual(finished);
  });
});

describe('recordStepActivity', () => {
  it('sets lastActiveAt and keeps the current step', () => {
    const context = createRuleContext(30);

    const { sessions } = recordStepActivity(
      createBuild({ currentStep: 3 }),
      { blueprintId: BLUEPRINT_ID },
      context,
    );

    expect(sessions).toMatchObject([{ currentStep: 3, lastActiveAt: context.now.toISOString() }]);
  });

  it('starts a new session number after a gap of more than 30 minutes', () => {
    const { sessions } = recordStepActivity(
      createBuild(),
      { blueprintId: BLUEPRINT_ID },
      createRuleContext(1801),
    );

    expect(sessions[0].sessionCount).toBe(2);
  });
});

describe('continueFromStep', () => {
  it('moves the current step forward, and neither logs a step nor finishes', () => {
    expect(applyStepRule(continueFromStep, createBuild(), 4)).toMatchObject({
      sessions: [{ state: 'in_progress', currentStep: 4 }],
      stepLogs: [],
      history: [],
    });
  });

  it.each([1, 2, 5])('ignores index %d while on step 2 of 4', (stepIndex) => {
    const data = createBuild({ currentStep: 2 });

    expect(applyStepRule(continueFromStep, data, stepIndex, 10)).toEqual(data);
  });
});
