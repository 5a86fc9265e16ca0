import { loadAllCollections } from '@/repositories/loadAllCollections';
import { applyCatalogUpdate, isCatalogCurrent } from '@/services/catalogUpdate';
import { pauseInterruptedBuilds } from '@/services/sessions/lifecycle';
import { clearBannerDismissal } from '@/services/settings';
import { archiveStepLogs } from '@/services/stepLogArchive';
import type { OpenResult, Repository } from '@/types/repository';
import type { BundledCatalog, WorkshopChanges, WorkshopData } from '@/types/workshop';

export interface LaunchResult extends OpenResult {
  data: WorkshopData;
  /** Included in `data`, but not stored yet. If they never are, the next launch repeats them. */
  unsavedChanges: WorkshopChanges;
}

/** Returns the changes that could not be stored, so that a full disk still shows the catalog. */
async function updateCatalog(
  repository: Repository,
  catalog: BundledCatalog,
): Promise<WorkshopChanges> {
  try {
    await repository.upsertBundled(catalog, catalog.contentVersion);
    return {};
  } catch {
    return applyCatalogUpdate(await loadAllCollections(repository), catalog);
  }
}

export async function launchWorkshop(
  repository: Repository,
  catalog: BundledCatalog,
): Promise<LaunchResult> {
  const { hasCorruptData } = await repository.open();

  // After corruption the update also stores the repair, and clamps sessions that lost steps.
  const needsUpdate =
    hasCorruptData || !isCatalogCurrent(await loadAllCollections(repository), catalog);
  const catalogChanges = needsUpdate ? await updateCatalog(repository, catalog) : {};

  const data = { ...(await loadAllCollections(repository)), ...catalogChanges };
  const unsavedChanges = {
    ...catalogChanges,
    ...pauseInterruptedBuilds(data),
    ...clearBannerDismissal(data),
    ...archiveStepLogs(data),
  };
  return { data: { ...data, ...unsavedChanges }, unsavedChanges, hasCorruptData };
}
