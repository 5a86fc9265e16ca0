import type { ModelSource } from '../../../authoring';
import { leftArm, rightArm, sword } from './arms';
import { gantry } from './gantry';
import { groundCrew } from './groundCrew';
import { head } from './head';
import { jetPack } from './jetPack';
import { launchPad } from './launchPad';
import { feet, legs } from './legs';
import { shoulders } from './shoulders';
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
