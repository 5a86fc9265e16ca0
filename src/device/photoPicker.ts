import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PhotoPicker, PhotoPickResult, PickedPhoto } from '@/types/photos';

async function requestPhotoAccess(): Promise<boolean> {
  // Android's picker needs no permission, and Android 12 and below would deny the request.
  if (Platform.OS !== 'ios') {
    return true;
  }
  // Limited access counts as granted.
  const { granted } = await requestMediaLibraryPermissionsAsync();
  return granted;
}

async function pickPhoto(): Promise<PhotoPickResult> {
  if (!(await requestPhotoAccess())) {
    return { status: 'denied' };
  }
  const result = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return result.canceled ? { status: 'canceled' } : { status: 'picked', photo: result.assets[0] };
}

async function getPendingPhoto(): Promise<PickedPhoto | undefined> {
  const result = await getPendingResultAsync();
  if (result && 'code' in result) {
    throw new Error(`The photo picker failed with code ${result.code}: ${result.message}`);
  }
  return result?.assets?.[0];
}

export const photoPicker: PhotoPicker = { pickPhoto, getPendingPhoto };
