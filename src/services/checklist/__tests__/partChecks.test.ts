import { findOpenSession } from '@/services/lookups';
import { startBuild } from '@/services/sessions/lifecycle';
import {
  BLUEPRINT_ID,
  createBlueprintContent,
  createData,
  createPartCheck,
  createRuleContext,
  createSession,
  SESSION_ID,
} from '@test/factories';

import {
  markAllParts,
  openChecklist,
  resetChecklist,
  togglePartCheck,
  uncheckParts,
} from '../partChecks';
import { countUncheckedParts } from '../readyChecks';

const CONTENT = createBlueprintContent({ partCount: 3 });
const SECOND_PART = { partId: 'crane-part-2' };

/** The first of its three parts is ready. */
function createBuild(state) {
  return createData(CONTENT, {
    sessions: [createSession({ state })],
    partChecks: [createPartCheck()],
  });
}

function applyRule(rule, data, secondsAfterStart, input = {}) {
  const context = createRuleContext(secondsAfterStart);
  return { ...data, ...rule(data, { blueprintId: BLUEPRINT_ID, ...input }, context) };
}

describe('countUncheckedParts', () => {
  it('counts a part with no check as unchecked', () => {
    expect(countUncheckedParts(createBuild('paused'), BLUEPRINT_ID)).toBe(2);
  });

  it('ignores the checks of a completed session', () => {
    expect(countUncheckedParts(createBuild('completed'), BLUEPRINT_ID)).toBe(3);
  });
});

describe('togglePartCheck', () => {
  it('creates a session that is not open when there is none', () => {
    const data = applyRule(togglePartCheck, createData(CONTENT), 0, SECOND_PART);

    expect(data.sessions).toMatchObject([{ state: 'not_started', sessionCount: 1 }]);
    expect(findOpenSession(data, BLUEPRINT_ID)).toBeUndefined();
  });

  it('stamps the check and the session with the time', () => {
    const timestamp = createRuleContext(60).now.toISOString();

    const data = applyRule(togglePartCheck, createBuild('in_progress'), 60, SECOND_PART);

    expect(data.partChecks[1]).toEqual(createPartCheck({ ...SECOND_PART, checkedAt: timestamp }));
    expect(data.sessions).toEqual([
      createSession({ state: 'in_progress', lastActiveAt: timestamp }),
    ]);
  });

  it('unchecks a ready part', () => {
    const data = applyRule(togglePartCheck, createBuild('in_progress'), 0, {
      partId: 'crane-part-1',
    });

    expect(data.partChecks).toEqual([
      { sessionId: SESSION_ID, partId: 'crane-part-1', ready: false, sessionNumber: 1 },
    ]);
  });

  it('resumes a paused build before it numbers the check', () => {
    expect(applyRule(togglePartCheck, createBuild('paused'), 60, SECOND_PART)).toMatchObject({
      sessions: [{ state: 'in_progress', sessionCount: 2 }],
      partChecks: [{ sessionNumber: 1 }, { sessionNumber: 2 }],
    });
  });

  it('counts a long gap before Start without starting the build', () => {
    const data = applyRule(togglePartCheck, createBuild('not_started'), 1801, SECOND_PART);

    expect(data.sessions).toMatchObject([{ state: 'not_started', sessionCount: 2 }]);
  });

  it('is the only resume when Build Steps opens next', () => {
    const data = applyRule(togglePartCheck, createBuild('paused'), 60, SECOND_PART);

    expect(applyRule(startBuild, data, 90).sessions[0].sessionCount).toBe(2);
  });

  it('ignores a part that the blueprint does not have', () => {
    const data = createBuild('paused');

    expect(applyRule(togglePartCheck, data, 60, { partId: 'removed' })).toEqual(data);
  });
});

describe('openChecklist', () => {
  it('creates no session', () => {
    expect(applyRule(openChecklist, createData(CONTENT), 0).sessions).toEqual([]);
  });

  it('changes nothing within 30 minutes of a pause', () => {
    const data = createBuild('paused');

    expect(applyRule(openChecklist, data, 1800)).toEqual(data);
  });

  it('resumes a paused build after a longer gap', () => {
    const data = applyRule(openChecklist, createBuild('paused'), 1801);

    expect(data.sessions).toMatchObject([
      { state: 'in_progress', sessionCount: 2, activeSeconds: 0 },
    ]);
  });

  it('does not resume again when it is reopened', () => {
    const data = applyRule(openChecklist, createBuild('paused'), 1801);

    expect(applyRule(openChecklist, data, 1900)).toEqual(data);
  });
});

describe('markAllParts', () => {
  it('stamps only the unchecked parts', () => {
    const data = applyRule(markAllParts, createBuild('paused'), 60);

    expect(data.partChecks).toMatchObject([
      createPartCheck(),
      { ready: true, sessionNumber: 2 },
      { ready: true, sessionNumber: 2 },
    ]);
  });

  it('changes nothing when every part is ready', () => {
    const data = applyRule(markAllParts, createBuild('paused'), 60);

    expect(applyRule(markAllParts, data, 90)).toEqual(data);
  });
});

describe('uncheckParts', () => {
  const partIds = ['crane-part-2', 'crane-part-3'];

  it('unchecks only the given parts', () => {
    const data = applyRule(markAllParts, createBuild('paused'), 60);

    expect(applyRule(uncheckParts, data, 62, { partIds }).partChecks).toMatchObject([
      createPartCheck(),
      { ready: false },
      { ready: false },
    ]);
  });

  it('creates no session for a build that was discarded meanwhile', () => {
    expect(applyRule(uncheckParts, createData(CONTENT), 0, { partIds }).sessions).toEqual([]);
  });
});

describe('resetChecklist', () => {
  it('clears the checks of this build only', () => {
    const otherCheck = createPartCheck({ sessionId: 'other' });
    const data = createData(createBuild('paused'), { partChecks: [otherCheck] });

    expect(resetChecklist(data, { blueprintId: BLUEPRINT_ID })).toEqual({
      partChecks: [otherCheck],
    });
  });
});
