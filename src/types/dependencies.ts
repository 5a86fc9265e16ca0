import type { HostInstance } from 'react-native';

import type { ImageStore, PhotoPicker } from './photos';
import type { Repository } from './repository';
import type { BundledCatalog } from './workshop';

/** Everything that touches the world outside JavaScript. An entry point passes it to `App`. */
export interface AppDependencies {
  repository: Repository;
  bundledCatalog: BundledCatalog;
  imageStore: ImageStore;
  photoPicker: PhotoPicker;
  playLightHaptic: () => void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: (tag: string) => () => void;
  openSystemSettings: () => void;
  focusScreenReader: (view: HostInstance) => void;
  /** Replaces Android's Back with `onBack` until the returned function is called. */
  interceptHardwareBack: (onBack: () => void) => () => void;
  getCurrentTime: () => Date;
  generateId: () => string;
}
