import type { BundledCatalog, CollectionName, WorkshopChanges, WorkshopData } from './workshop';

export interface OpenResult {
  /** Some records were unreadable and are left out. The next save backs up their raw values. */
  hasCorruptData: boolean;
}

/** Calls must not overlap: the store's queue serializes them. */
export interface Repository {
  /**
   * Reads and validates every collection, and writes nothing. Rejects with `NewerFormatError`, or
   * with the error of a rejected read. The other methods open the repository if it isn't open.
   */
  open(): Promise<OpenResult>;
  load<Name extends CollectionName>(collection: Name): Promise<WorkshopData[Name]>;
  save<Name extends CollectionName>(collection: Name, records: WorkshopData[Name]): Promise<void>;
  /** Saves every collection in `changes`, or none. An unchanged reference costs no write. */
  saveAll(changes: WorkshopChanges): Promise<void>;
  upsertBundled(catalog: BundledCatalog, contentVersion: number): Promise<void>;
}

export class NewerFormatError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Stored format version ${storedVersion} exceeds supported version ${supportedVersion}`);
    this.name = 'NewerFormatError';
  }
}

/** The subset of AsyncStorage that the repository uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}
