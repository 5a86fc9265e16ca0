import type { ImageStore } from '@/types/photos';

/** Refers to each picked photo where it is, and touches no file. */
export function createMemoryImageStore(): ImageStore {
  const photoUris = new Map<string, string>();
  let imageCount = 0;
  return {
    async saveImage(photo) {
      imageCount += 1;
      const imageUri = `step-images/${imageCount}.jpg`;
      photoUris.set(imageUri, photo.uri);
      return imageUri;
    },
    resolveImageUri: (imageUri) => photoUris.get(imageUri) ?? imageUri,
    async deleteImage(imageUri) {
      photoUris.delete(imageUri);
    },
  };
}
