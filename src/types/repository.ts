import type { BundledCatalog, CollectionName, WorkshopChanges, WorkshopData } from './workshop';

export interface Repository {
  load<Name extends CollectionName>(collection: Name): Promise<WorkshopData[Name]>;
  save<Name extends CollectionName>(collection: Name, records: WorkshopData[Name]): Promise<void>;
  /** Saves every collection in `changes`, or none of them. */
  saveAll(changes: WorkshopChanges): Promise<void>;
  upsertBundled(catalog: BundledCatalog, contentVersion: number): Promise<void>;
}
