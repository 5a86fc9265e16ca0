import { format } from 'date-fns/format';

import type { BuildSession, Step, StepLog } from '@/types/records';
import type { RuleContext, WorkshopChanges } from '@/types/workshop';

const LOCAL_TIMESTAMP_FORMAT = "yyyy-MM-dd'T'HH:mm:ss.SSSxxx";

interface LoggedSteps {
  sessionId: string;
  stepIds: readonly string[];
}

/** `logStepOnce` carries an entry over to the collection that it returns, so Next scans no logs. */
const loggedStepsCache = new WeakMap<readonly StepLog[], LoggedSteps>();

function getLoggedStepIds(stepLogs: readonly StepLog[], sessionId: string): readonly string[] {
  const cached = loggedStepsCache.get(stepLogs);
  if (cached?.sessionId === sessionId) {
    return cached.stepIds;
  }
  const stepIds = stepLogs.filter((log) => log.sessionId === sessionId).map((log) => log.stepId);
  loggedStepsCache.set(stepLogs, { sessionId, stepIds });
  return stepIds;
}

/** An edit can move a logged step after `currentStep`, so the log's `stepId` decides, not its index. */
export function logStepOnce(
  stepLogs: readonly StepLog[],
  session: BuildSession,
  step: Step,
  { now, generateId }: RuleContext,
): WorkshopChanges {
  const stepIds = getLoggedStepIds(stepLogs, session.id);
  if (stepIds.includes(step.id)) {
    return {};
  }
  const nextStepLogs = stepLogs.concat({
    id: generateId(),
    sessionId: session.id,
    blueprintId: session.blueprintId,
    stepId: step.id,
    stepIndex: step.index,
    completedAt: format(now, LOCAL_TIMESTAMP_FORMAT),
  });
  loggedStepsCache.set(nextStepLogs, { sessionId: session.id, stepIds: stepIds.concat(step.id) });
  return { stepLogs: nextStepLogs };
}
