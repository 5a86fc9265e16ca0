import type { ModelSource } from '../../../authoring';
import { leftArm, rightArm, shoulders, sword } from './arms';
import { gantry, groundCrew, launchPad } from './hangar';
import { head } from './head';
import { jetPack } from './jetPack';
import { feet, legs } from './legs';
import { chest, cockpit, hips } from './torso';

export const model: ModelSource = {
  title: 'Sky Guardian Mech',
  description:
    'A giant piloted robot stands beside its repair tower, sword in hand and jet pack fueled. ' +
    'The pilot sits behind the glass in its chest, and the tiny ground crew shows just how big it is.',
  stages: [
    launchPad,
    feet,
    legs,
    hips,
    leftArm,
    chest,
    rightArm,
    jetPack,
    cockpit,
    shoulders,
    head,
    sword,
    gantry,
    groundCrew,
  ],
};
