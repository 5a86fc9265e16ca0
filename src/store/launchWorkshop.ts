import { loadAllCollections } from '@/repositories/loadAllCollections';
import { applyCatalogUpdate, isCatalogCurrent } from '@/services/catalogUpdate';
import { pauseInterruptedBuilds } from '@/services/sessions/lifecycle';
import { clearBannerDismissal } from '@/services/settings';
import { indexArchivedLogs } from '@/services/stats/dailyActivity';
import { archiveStepLogs } from '@/services/stepLogArchive';
import type { OpenResult, Repository } from '@/types/repository';
import type { BundledCatalog, WorkshopChanges, WorkshopData } from '@/types/workshop';

interface LaunchData {
  data: WorkshopData;
  /** Included in `data`, but not stored yet. If they never are, the next launch repeats them. */
  unsavedChanges: WorkshopChanges;
}

/** If the write fails, the update is applied in memory, so that a full disk still shows the catalog. */
async function updateCatalog(repository: Repository, catalog: BundledCatalog): Promise<LaunchData> {
  try {
    await repository.upsertBundled(catalog, catalog.contentVersion);
    return { data: await loadAllCollections(repository), unsavedChanges: {} };
  } catch {
    const storedData = await loadAllCollections(repository);
    const unsavedChanges = applyCatalogUpdate(storedData, catalog);
    return { data: { ...storedData, ...unsavedChanges }, unsavedChanges };
  }
}

export async function launchWorkshop(
  repository: Repository,
  catalog: BundledCatalog,
): Promise<LaunchData & OpenResult> {
  const { hasCorruptData } = await repository.open();
  const storedData = await loadAllCollections(repository);

  // After corruption the update also stores the repair, and clamps sessions that lost steps.
  const needsUpdate = hasCorruptData || !isCatalogCurrent(storedData, catalog);
  const { data, unsavedChanges } = needsUpdate
    ? await updateCatalog(repository, catalog)
    : { data: storedData, unsavedChanges: {} };

  const launchChanges = {
    ...pauseInterruptedBuilds(data),
    ...clearBannerDismissal(data),
    ...archiveStepLogs(data),
  };
  const launchedData = { ...data, ...launchChanges };
  indexArchivedLogs(launchedData);
  return {
    data: launchedData,
    unsavedChanges: { ...unsavedChanges, ...launchChanges },
    hasCorruptData,
  };
}
