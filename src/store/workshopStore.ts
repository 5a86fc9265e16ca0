import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppDependencies } from '@/types/dependencies';
import { NewerFormatError } from '@/types/repository';
import {
  EMPTY_WORKSHOP_DATA,
  type Rule,
  type WorkshopChanges,
  type WorkshopData,
} from '@/types/workshop';

import { launchWorkshop } from './launchWorkshop';
import { createSerialQueue } from './serialQueue';

export interface WorkshopState {
  status: 'loading' | 'ready' | 'load_failed' | 'newer_format';
  data: WorkshopData;
  /** Never rejects: the outcome is `status`. Call it again to retry. */
  load: () => Promise<void>;
  /** Persists the rule's changes, then publishes them. Resolves false if nothing could be saved. */
  dispatch: <Input>(rule: Rule<Input>, input: Input) => Promise<boolean>;
}

export type WorkshopStore = StoreApi<WorkshopState>;

export type StoreDependencies = Pick<
  AppDependencies,
  'repository' | 'bundledCatalog' | 'getCurrentTime' | 'generateId'
>;

interface StoreListeners {
  onSaveFailed: (error: unknown) => void;
  onDataRepaired: () => void;
}

export function createWorkshopStore(
  { repository, bundledCatalog, getCurrentTime, generateId }: StoreDependencies,
  { onSaveFailed, onDataRepaired }: StoreListeners,
): WorkshopStore {
  const enqueueTask = createSerialQueue();
  // Published although launch could not save them. The next successful save includes them.
  let unsavedLaunchChanges: WorkshopChanges = {};

  async function saveChanges(changes: WorkshopChanges): Promise<void> {
    await repository.saveAll({ ...unsavedLaunchChanges, ...changes });
    unsavedLaunchChanges = {};
  }

  async function loadWorkshop(): Promise<void> {
    store.setState({ status: 'loading' });
    try {
      const { data, unsavedChanges, hasCorruptData } = await launchWorkshop(
        repository,
        bundledCatalog,
      );
      unsavedLaunchChanges = unsavedChanges;
      if (Object.keys(unsavedChanges).length > 0) {
        // A full disk must not keep users from their builds.
        await saveChanges({}).catch(onSaveFailed);
      }
      store.setState({ status: 'ready', data });
      if (hasCorruptData) {
        onDataRepaired();
      }
    } catch (error) {
      store.setState({
        status: error instanceof NewerFormatError ? 'newer_format' : 'load_failed',
      });
    }
  }

  async function runAction(getChanges: (data: WorkshopData) => WorkshopChanges): Promise<boolean> {
    const { status, data } = store.getState();
    // Until a load succeeds `data` is empty, and saving it would erase the stored records.
    if (status !== 'ready') {
      return false;
    }
    try {
      const changes = getChanges(data);
      if (Object.keys(changes).length > 0) {
        await saveChanges(changes);
        store.setState({ data: { ...data, ...changes } });
      }
      return true;
    } catch (error) {
      onSaveFailed(error);
      return false;
    }
  }

  const store = createStore<WorkshopState>(() => ({
    status: 'loading',
    data: EMPTY_WORKSHOP_DATA,
    load: () => enqueueTask(loadWorkshop),
    dispatch: (rule, input) => {
      // The time of the tap, however long the queue is.
      const context = { now: getCurrentTime(), generateId };
      return enqueueTask(() => runAction((data) => rule(data, input, context)));
    },
  }));
  return store;
}
