import * as fc from 'fast-check';

import { openChecklist, togglePartCheck } from '@/services/checklist/partChecks';
import {
  BLUEPRINT_ID,
  createBlueprintContent,
  createData,
  createRuleContext,
} from '@test/factories';

import { pauseBuild, pauseInterruptedBuilds, startBuild } from '../lifecycle';
import { completeStep, recordStepActivity } from '../stepProgress';

const INPUT = { blueprintId: BLUEPRINT_ID, partId: 'crane-part-1', stepIndex: 1 };

/** Starts a build at second 0, then applies each `[secondsAfterStart, rule]` in order. */
function measureActiveSeconds(events) {
  const result = [[0, startBuild], ...events].reduce(
    (data, [seconds, rule]) => ({ ...data, ...rule(data, INPUT, createRuleContext(seconds)) }),
    createData(createBlueprintContent()),
  );
  return result.sessions[0].activeSeconds;
}

it('adds the gap at each tap and at the exit', () => {
  expect(
    measureActiveSeconds([
      [10, completeStep],
      [25, recordStepActivity],
      [30, pauseBuild],
    ]),
  ).toBe(30);
});

it('caps an idle gap at 10 minutes', () => {
  expect(measureActiveSeconds([[601, recordStepActivity]])).toBe(600);
});

it('leaves out the time while paused', () => {
  expect(
    measureActiveSeconds([
      [10, pauseBuild],
      [100, startBuild],
      [105, completeStep],
    ]),
  ).toBe(15);
});

it('leaves out the time in the background, up to the first tap', () => {
  expect(
    measureActiveSeconds([
      [10, pauseBuild],
      [100, recordStepActivity],
      [105, completeStep],
    ]),
  ).toBe(15);
});

it('leaves out the time on the checklist', () => {
  const events = [
    [10, recordStepActivity],
    [10, openChecklist],
    [70, togglePartCheck],
    [200, startBuild],
    [205, completeStep],
  ];

  expect(measureActiveSeconds(events)).toBe(15);
});

it('leaves out the time on the checklist when the app is backgrounded there', () => {
  const events = [
    [10, recordStepActivity],
    [70, togglePartCheck],
    [130, pauseInterruptedBuilds],
    [200, startBuild],
    [205, completeStep],
  ];

  expect(measureActiveSeconds(events)).toBe(15);
});

it('adds nothing for a clock set backward, and counts on from the new time', () => {
  expect(
    measureActiveSeconds([
      [10, recordStepActivity],
      [-3600, recordStepActivity],
      [-3595, completeStep],
    ]),
  ).toBe(15);
});

it('neither loses nor gains time over quick taps', () => {
  const tapMilliseconds = fc.array(fc.nat(20_000), { minLength: 30, maxLength: 60 });

  fc.assert(
    fc.property(tapMilliseconds, (times) => {
      const taps = times
        .sort((first, second) => first - second)
        .map((time) => [time / 1000, recordStepActivity]);

      expect(measureActiveSeconds([...taps, [20, pauseBuild]])).toBe(20);
    }),
    { seed: 1 },
  );
});
