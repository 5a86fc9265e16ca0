import type { KeyValueStorage } from '@/types/repository';

const IOS_MAX_INLINE_LENGTH = 1024;
const ANDROID_MAX_READ_BYTES = 2 * 1024 * 1024;

/** `null` in the manifest means that the value is in a file. */
interface Disk {
  manifest: ReadonlyMap<string, string | null>;
  files: Map<string, string>;
}

export interface FakeStorage extends KeyValueStorage {
  /** The size in bytes of each value passed to `multiSet`. */
  readonly writtenByteCounts: number[];
  /** Counts every file write, file removal and manifest write. */
  getDiskWriteCount(): number;
  /** Indexes count disk writes from now on. A `count` of `Infinity` is a full disk. */
  failWrites(firstIndex: number, count: number): void;
  stopFailingWrites(): void;
  /** That disk write and all later ones are missing after `restartProcess`. */
  crashAtWrite(index: number): void;
  failNextRead(): void;
  failNextFileRead(): void;
  /** What any later successful write does to the effects of a rejected one. */
  persistMemory(): void;
  /** A new storage on a copy of the disk. */
  restartProcess(): FakeStorage;
}

function copyDisk(disk: Disk): Disk {
  return { manifest: disk.manifest, files: new Map(disk.files) };
}

/**
 * AsyncStorage with the weaknesses of both platforms. As on iOS, a batch writes each large value to
 * its own file and then the manifest, continues past an error, and keeps rejected writes in memory.
 * As on Android, an oversized value is accepted and can never be read.
 */
export function createFakeStorage(
  disk: Disk = { manifest: new Map(), files: new Map() },
): FakeStorage {
  const manifest = new Map(disk.manifest);
  const fileCache = new Map<string, string>();
  const writtenByteCounts: number[] = [];
  const scheduledReadFailures = new Set<'batch' | 'file'>();
  let diskWriteCount = 0;
  let failedWriteCount = 0;
  let failureRange = { start: 0, end: 0 };
  let crashIndex = Infinity;
  let diskAtCrash: Disk | undefined;

  /** Returns whether the disk has space for this write. */
  function beginDiskWrite(): boolean {
    const index = diskWriteCount++;
    if (index === crashIndex) {
      diskAtCrash = copyDisk(disk);
    }
    return index < failureRange.start || index >= failureRange.end;
  }

  function writeToDisk(applyWrite: () => void): boolean {
    const hasSpace = beginDiskWrite();
    if (hasSpace) {
      applyWrite();
    } else {
      failedWriteCount += 1;
    }
    return hasSpace;
  }

  function persistMemory(): void {
    disk.manifest = new Map(manifest);
  }

  /** Returns whether the manifest changed. */
  function removeEntry(key: string): boolean {
    if (manifest.get(key) === null) {
      beginDiskWrite();
      disk.files.delete(key);
      fileCache.delete(key);
    }
    return manifest.delete(key);
  }

  /** Returns whether the manifest changed. */
  function setEntry([key, value]: [string, string]): boolean {
    writtenByteCounts.push(Buffer.byteLength(value));
    if (value.length <= IOS_MAX_INLINE_LENGTH) {
      removeEntry(key);
      manifest.set(key, value);
      return true;
    }
    fileCache.set(key, value);
    const isNewFile = writeToDisk(() => disk.files.set(key, value)) && manifest.get(key) !== null;
    if (isNewFile) {
      manifest.set(key, null);
    }
    return isNewFile;
  }

  async function runBatch<Item>(
    items: readonly Item[],
    applyItem: (item: Item) => boolean,
  ): Promise<void> {
    if (items.length === 0) {
      throw new Error('Empty batch');
    }
    failedWriteCount = 0;
    if (items.map(applyItem).includes(true)) {
      writeToDisk(persistMemory);
    }
    if (failedWriteCount > 0) {
      throw new Error(`${failedWriteCount} disk writes failed`);
    }
  }

  function readValue(key: string): string | null {
    const inlineValue = manifest.get(key);
    if (inlineValue !== null) {
      return inlineValue ?? null;
    }
    if (scheduledReadFailures.delete('file')) {
      manifest.delete(key);
      throw new Error(`Failed to read the file of ${key}`);
    }
    const value = fileCache.get(key) ?? disk.files.get(key);
    if (value === undefined) {
      manifest.delete(key);
      return null;
    }
    if (Buffer.byteLength(value) > ANDROID_MAX_READ_BYTES) {
      throw new Error(`The value of ${key} exceeds ${ANDROID_MAX_READ_BYTES} bytes`);
    }
    return value;
  }

  return {
    getAllKeys: async () => [...manifest.keys()],
    async multiGet(keys) {
      if (scheduledReadFailures.delete('batch')) {
        throw new Error('Simulated read failure');
      }
      return keys.map((key) => [key, readValue(key)]);
    },
    multiSet: (entries) => runBatch(entries, setEntry),
    multiRemove: (keys) => runBatch(keys, removeEntry),
    writtenByteCounts,
    getDiskWriteCount: () => diskWriteCount,
    failWrites(firstIndex, count) {
      const start = diskWriteCount + firstIndex;
      failureRange = { start, end: start + count };
    },
    stopFailingWrites() {
      failureRange = { start: 0, end: 0 };
    },
    crashAtWrite(index) {
      crashIndex = diskWriteCount + index;
    },
    failNextRead: () => scheduledReadFailures.add('batch'),
    failNextFileRead: () => scheduledReadFailures.add('file'),
    persistMemory,
    restartProcess: () => createFakeStorage(copyDisk(diskAtCrash ?? disk)),
  };
}
