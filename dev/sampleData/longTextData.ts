import { createBlueprintContent, createData, createFavorite, createNote } from '@test/factories';

import { LIBRARY_COLORS } from '@/services/partLibrary';
import {
  MAX_EST_MINUTES,
  MAX_NOTE_LENGTH,
  MAX_PART_CODE_LENGTH,
  MAX_PART_NAME_LENGTH,
  MAX_PART_QUANTITY,
  MAX_STEP_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/types/records';
import type { BlueprintContent, WorkshopData } from '@/types/workshop';

import { createBuildRecords } from './sampleBuild';

function repeatText(text: string, length: number): string {
  return ''.padEnd(length, `${text} `).trim();
}

function createLongTextContent(): BlueprintContent {
  const content = createBlueprintContent({
    title: repeatText('Wonderfully Elaborate Transcontinental Harbor Crane', MAX_TITLE_LENGTH),
    category: 'architecture',
    difficulty: 'intermediate',
    estMinutes: MAX_EST_MINUTES,
    partCount: 60,
    stepCount: 200,
  });
  return {
    ...content,
    parts: content.parts.map((part, index) => ({
      ...part,
      name: repeatText(
        `${part.name} reinforced perpendicular connector beam`,
        MAX_PART_NAME_LENGTH,
      ),
      code: 'W'.repeat(MAX_PART_CODE_LENGTH),
      colorHex: LIBRARY_COLORS[index % LIBRARY_COLORS.length].hex,
      quantity: MAX_PART_QUANTITY,
    })),
    steps: content.steps.map((step) => ({
      ...step,
      text: repeatText('Line up the beam with the third hole and press.', MAX_STEP_TEXT_LENGTH),
      imageUri: step.index % 2 === 0 ? 'missing.jpg' : undefined,
    })),
  };
}

/** One user blueprint with every text at its limit and missing photos, finished once and open. */
export function createLongTextData(now: Date): WorkshopData {
  const content = createLongTextContent();
  const [blueprint] = content.blueprints;
  const noteText = repeatText('The spare beams are in the second drawer.', MAX_NOTE_LENGTH);
  return createData(
    content,
    createBuildRecords(content, { blueprint, completedFraction: 1, daysAgo: [2] }, now),
    createBuildRecords(content, { blueprint, completedFraction: 0.6, daysAgo: [1, 0] }, now),
    { favorites: [createFavorite()], notes: [createNote({ text: noteText })] },
  );
}
