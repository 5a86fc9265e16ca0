import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { ImageStore, PickedPhoto } from '@/types/photos';

import { encodeJpeg } from './encodeJpeg';

const IMAGE_DIRECTORY_NAME = 'step-images';
const MAX_EDGE_PIXELS = 1600;

function getImageFile(imageUri: string): File {
  return new File(Paths.document, imageUri);
}

async function deleteFile(file: File): Promise<void> {
  if (file.exists) {
    file.delete();
  }
}

async function saveImage(photo: PickedPhoto): Promise<string> {
  const cachedFile = new File(await encodeJpeg(photo.uri, MAX_EDGE_PIXELS));
  const imageUri = `${IMAGE_DIRECTORY_NAME}/${randomUUID()}.jpg`;
  new Directory(Paths.document, IMAGE_DIRECTORY_NAME).create({ idempotent: true });
  await cachedFile.move(getImageFile(imageUri));
  // The picker's copy is full size and can carry GPS data. If this fails, the system evicts it.
  await Promise.allSettled([deleteFile(new File(photo.uri))]);
  return imageUri;
}

function resolveImageUri(imageUri: string): string {
  return getImageFile(imageUri).uri;
}

function deleteImage(imageUri: string): Promise<void> {
  return deleteFile(getImageFile(imageUri));
}

export const imageStore: ImageStore = { saveImage, resolveImageUri, deleteImage };
