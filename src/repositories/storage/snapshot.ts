import { NewerFormatError } from '@/types/repository';
import { COLLECTION_NAMES, EMPTY_WORKSHOP_DATA, type WorkshopData } from '@/types/workshop';

import { createBackupChange, createChange, type Change } from './changes';
import type { StoredEntries } from './entryReader';
import { VERSION_KEY } from './keys';
import { parseCollection } from './parseCollection';

const FORMAT_VERSION = 1;

export interface Snapshot {
  data: WorkshopData;
  /** What storage lacks to match `data`: the first pages of a fresh install, or a repair. */
  pendingChanges: readonly Change[];
  hasCorruptData: boolean;
}

function getVersionChanges(stored: StoredEntries): Change[] {
  const version = Number(stored.values.get(VERSION_KEY));
  if (version > FORMAT_VERSION) {
    throw new NewerFormatError(version, FORMAT_VERSION);
  }
  if (version === FORMAT_VERSION) {
    return [];
  }
  const change = createChange(stored, VERSION_KEY, String(FORMAT_VERSION));
  const isCorrupt = stored.values.has(VERSION_KEY);
  return isCorrupt ? [createBackupChange(stored, VERSION_KEY), change] : [change];
}

/** Keeps every valid record. Throws `NewerFormatError` for data that a later release wrote. */
export function parseSnapshot(stored: StoredEntries): Snapshot {
  let data = EMPTY_WORKSHOP_DATA;
  const pendingChanges = getVersionChanges(stored);
  for (const name of COLLECTION_NAMES) {
    const { records, repairChanges } = parseCollection(stored, name);
    data = { ...data, [name]: records };
    pendingChanges.push(...repairChanges);
  }

  const isFreshInstall = ![VERSION_KEY, ...COLLECTION_NAMES].some((key) => stored.values.has(key));
  return { data, pendingChanges, hasCorruptData: !isFreshInstall && pendingChanges.length > 0 };
}
