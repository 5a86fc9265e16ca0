import { BLUEPRINT_ID, createBlueprintContent, createData, createSession } from '@test/factories';

import { getBuildProgress } from '../progress';

function getPercent(sessions) {
  const data = createData(createBlueprintContent({ stepCount: 3 }), { sessions });
  return getBuildProgress(data, BLUEPRINT_ID).percent;
}

describe('getBuildProgress', () => {
  it('is 0% without a session', () => {
    expect(getPercent([])).toBe(0);
  });

  it('rounds the percentage of completed steps down', () => {
    expect(getPercent([createSession({ currentStep: 3 })])).toBe(66);
  });

  it('is 100% after a completed session', () => {
    expect(getPercent([createSession({ state: 'completed' })])).toBe(100);
  });

  it('prefers an open session to a completed one', () => {
    const sessions = [
      createSession({ state: 'completed' }),
      createSession({ id: 'session-2', currentStep: 2 }),
    ];
    expect(getPercent(sessions)).toBe(33);
  });

  it('stays at 100% while parts are gathered for another build', () => {
    const sessions = [
      createSession({ state: 'completed' }),
      createSession({ id: 'session-2', state: 'not_started' }),
    ];
    expect(getPercent(sessions)).toBe(100);
  });
});
