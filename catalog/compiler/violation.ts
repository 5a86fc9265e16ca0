import type { Piece } from '../authoring/types';
import { getPartSpec } from '../data/partSpecs';
import type { PlacedBody } from './simulateBuild';

type RuleName =
  | 'color'
  | 'overlap'
  | 'wheels'
  | 'connection'
  | 'insertion'
  | 'visibility'
  | 'step-size'
  | 'instructions'
  | 'diagram-cost';

export interface Violation {
  rule: RuleName;
  /** Absent when the violation concerns the whole model. */
  stepIndex?: number;
  message: string;
}

export function describePiece({ code, color, x, y, z }: Piece): string {
  return `${color} ${getPartSpec(code).name} at [${x}, ${y}, ${z}]`;
}

export function describeBody(body: PlacedBody): string {
  return `${describePiece(body.piece)} (step ${body.stepIndex})`;
}

/** `predicate` continues a sentence whose subject is the placement. */
export function createViolation(rule: RuleName, body: PlacedBody, predicate: string): Violation {
  return { rule, stepIndex: body.stepIndex, message: `${describePiece(body.piece)} ${predicate}.` };
}

export function formatViolation({ rule, stepIndex, message }: Violation): string {
  return `[${rule}] ${stepIndex === undefined ? 'Model' : `Step ${stepIndex}`}: ${message}`;
}
