import type { PhotoPicker } from '@/types/photos';

/** A browser always grants photo access, so this stands in for a user who denied it on iOS. */
export const deniedPhotoPicker: PhotoPicker = {
  pickPhoto: async () => ({ status: 'denied' }),
  getPendingPhoto: async () => undefined,
};
