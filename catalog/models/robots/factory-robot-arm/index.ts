import type { ModelSource } from '../../../authoring';
import { forearm, gripper, upperArm } from './arm';
import { controlDesk, conveyor, floor } from './workCell';

export const model: ModelSource = {
  title: 'Factory Robot Arm',
  description:
    'An orange industrial robot reaches over a conveyor for the next crate. ' +
    'Ten pins hold its shoulder, elbow and wrist together.',
  stages: [floor, conveyor, upperArm, forearm, gripper, controlDesk],
};
