import type { Repository } from '@/types/repository';
import { COLLECTION_NAMES, EMPTY_WORKSHOP_DATA, type WorkshopData } from '@/types/workshop';

export async function loadAllCollections(repository: Repository): Promise<WorkshopData> {
  let data = EMPTY_WORKSHOP_DATA;
  for (const name of COLLECTION_NAMES) {
    data = { ...data, [name]: await repository.load(name) };
  }
  return data;
}
