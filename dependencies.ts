import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { playLightHaptic } from '@/device/haptics';
import { interceptHardwareBack } from '@/device/hardwareBack';
import { keepScreenAwake } from '@/device/keepAwake';
import { photoPicker } from '@/device/photoPicker';
import { focusScreenReader } from '@/device/screenReaderFocus';
import { openSystemSettings } from '@/device/systemSettings';
import { bundledCatalog } from '@/repositories/bundledCatalog';
import { createRepository } from '@/repositories/createRepository';
import { imageStore } from '@/repositories/imageStore';
import type { AppDependencies } from '@/types/dependencies';

export const phoneDependencies: AppDependencies = {
  repository: createRepository(AsyncStorage),
  bundledCatalog,
  imageStore,
  photoPicker,
  playLightHaptic,
  keepScreenAwake,
  openSystemSettings,
  focusScreenReader,
  interceptHardwareBack,
  getCurrentTime: () => new Date(),
  generateId: randomUUID,
};
