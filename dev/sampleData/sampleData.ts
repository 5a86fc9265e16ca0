import { createData, createHistoryEntry, createNote } from '@test/factories';
import { subDays } from 'date-fns/subDays';

import { bundledCatalog } from '@/repositories/bundledCatalog';
import type { Category, Difficulty } from '@/types/records';
import type { WorkshopChanges, WorkshopData } from '@/types/workshop';

import { sampleBlueprintContent } from './sampleBlueprint';
import { createBuildRecords, type SampleBuild } from './sampleBuild';

/** Names a bundled model by its category and difficulty. */
interface SampleActivity extends Omit<SampleBuild, 'blueprint'> {
  model: `${Category} ${Difficulty}`;
  isFavorite?: boolean;
  note?: string;
}

const ACTIVITIES: SampleActivity[] = [
  { model: 'robots advanced', completedFraction: 1, daysAgo: [46, 45, 44, 43, 42, 41, 40] },
  { model: 'vehicles beginner', completedFraction: 1, daysAgo: [20] },
  { model: 'robots beginner', completedFraction: 1, daysAgo: [13, 12] },
  { model: 'architecture intermediate', completedFraction: 1, daysAgo: [10, 9], isFavorite: true },
  { model: 'micro beginner', completedFraction: 1, daysAgo: [7], isFavorite: true },
  { model: 'architecture expert', completedFraction: 0.2, daysAgo: [4, 3, 3, 2], isFavorite: true },
  {
    model: 'vehicles intermediate',
    completedFraction: 0.65,
    daysAgo: [1, 1, 0],
    isFavorite: true,
    note: 'The small pieces are in the blue cup. Still one white plate short.',
  },
];

function createActivityRecords(activity: SampleActivity, now: Date): WorkshopChanges {
  const blueprint = bundledCatalog.blueprints.find(
    ({ category, difficulty }) => `${category} ${difficulty}` === activity.model,
  );
  if (!blueprint) {
    throw new Error(`The bundled catalog has no "${activity.model}" model.`);
  }
  const blueprintId = blueprint.id;
  const addedAt = subDays(now, activity.daysAgo[0]).toISOString();
  return {
    ...createBuildRecords(bundledCatalog, { ...activity, blueprint }, now),
    favorites: activity.isFavorite ? [{ blueprintId, addedAt }] : [],
    notes: activity.note ? [createNote({ blueprintId, text: activity.note })] : [],
  };
}

/** A few weeks of building that end today. */
export function createSampleData(now: Date): WorkshopData {
  const deletedBlueprintEntry = createHistoryEntry({
    blueprintId: 'sample-deleted',
    titleSnapshot: "Grandpa's Tow Truck",
    pieceCount: 74,
    activeSeconds: 2100,
    finishedAt: subDays(now, 52).toISOString(),
  });
  return createData(
    sampleBlueprintContent,
    { history: [deletedBlueprintEntry] },
    ...ACTIVITIES.map((activity) => createActivityRecords(activity, now)),
  );
}
