import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { photoPicker } from '../photoPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const photo = { uri: 'file:///cache/photo.heic' };
const pickedResult = { canceled: false, assets: [photo] };
const canceledResult = { canceled: true, assets: null };

beforeEach(() => {
  jest.clearAllMocks();
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue(pickedResult);
});

afterEach(() => jest.restoreAllMocks());

it('returns the picked photo', async () => {
  expect(await photoPicker.pickPhoto()).toEqual({ status: 'picked', photo });
});

it('reports a canceled picker', async () => {
  launchImageLibraryAsync.mockResolvedValue(canceledResult);
  expect(await photoPicker.pickPhoto()).toEqual({ status: 'canceled' });
});

it('opens no picker on iOS when access is denied', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhoto()).toEqual({ status: 'denied' });
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

it('opens the picker on Android without requesting a permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await photoPicker.pickPhoto()).toMatchObject({ status: 'picked' });
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

describe('getPendingPhoto', () => {
  it('returns the photo that was picked while the app was destroyed', async () => {
    getPendingResultAsync.mockResolvedValue(pickedResult);
    expect(await photoPicker.getPendingPhoto()).toEqual(photo);
  });

  it.each([null, canceledResult])('returns no photo for the result %j', async (result) => {
    getPendingResultAsync.mockResolvedValue(result);
    expect(await photoPicker.getPendingPhoto()).toBeUndefined();
  });

  it('rejects when the picker failed', async () => {
    getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Unreadable' });
    await expect(photoPicker.getPendingPhoto()).rejects.toThrow('ERR_READ');
  });
});
