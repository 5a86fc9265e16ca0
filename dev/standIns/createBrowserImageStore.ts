import { randomUUID } from 'expo-crypto';

import { encodeJpeg } from '@/repositories/encodeJpeg';
import type { ImageStore } from '@/types/photos';

/** Smaller than on a phone: images share the 5 MB of `localStorage` with the records. */
const MAX_EDGE_PIXELS = 640;

async function readDataUri(blobUri: string): Promise<string> {
  const blob = await (await fetch(blobUri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps images in `localStorage`, because expo-file-system throws in a browser. */
export function createBrowserImageStore(): ImageStore {
  return {
    async saveImage(photo) {
      const imageUri = `step-images/${randomUUID()}.jpg`;
      const jpegUri = await encodeJpeg(photo.uri, MAX_EDGE_PIXELS);
      localStorage.setItem(imageUri, await readDataUri(jpegUri));
      return imageUri;
    },
    resolveImageUri: (imageUri) => localStorage.getItem(imageUri) ?? imageUri,
    deleteImage: async (imageUri) => localStorage.removeItem(imageUri),
  };
}
