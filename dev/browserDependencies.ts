import { showToast } from '@/components/shared/toasts';
import type { AppDependencies } from '@/types/dependencies';

import { createBrowserImageStore } from './standIns/createBrowserImageStore';

function ignoreCall(): void {}

/** Stand-ins for what a phone has and a browser lacks. */
export function createBrowserDependencies(): Partial<AppDependencies> {
  return {
    imageStore: createBrowserImageStore(),
    playLightHaptic: ignoreCall,
    keepScreenAwake: () => ignoreCall,
    openSystemSettings: () => showToast('On a phone, this opens Settings.'),
    focusScreenReader: ignoreCall,
    interceptHardwareBack: () => ignoreCall,
  };
}
