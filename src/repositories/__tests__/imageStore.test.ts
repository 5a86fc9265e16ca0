import { Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { imageStore } from '../imageStore';

const mockExistingUris = new Set();

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

// Throws where the native module does, and moves asynchronously.
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    get exists() {
      return mockExistingUris.has(this.uri);
    }
    create({ idempotent = false } = {}) {
      if (this.exists && !idempotent) {
        throw new Error(`${this.uri} already exists`);
      }
      mockExistingUris.add(this.uri);
    }
    delete() {
      if (!mockExistingUris.delete(this.uri)) {
        throw new Error(`${this.uri} does not exist`);
      }
    }
    async move({ uri }) {
      await new Promise((resolve) => setImmediate(resolve));
      if (!mockExistingUris.has(uri.slice(0, uri.lastIndexOf('/')))) {
        throw new Error(`The parent directory of ${uri} does not exist`);
      }
      this.delete();
      mockExistingUris.add(uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: {} };
});

const CACHED_JPEG_URI = 'file:///cache/encoded.jpg';
const photo = { uri: 'file:///cache/photo.heic' };

function mockDecodedPhoto(width = 4032, height = 3024) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      mockExistingUris.add(CACHED_JPEG_URI);
      return { uri: CACHED_JPEG_URI };
    }),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

function listJpegUris() {
  return [...mockExistingUris].filter((uri) => uri.endsWith('.jpg'));
}

beforeEach(() => {
  mockExistingUris.clear();
  Paths.document = 'file:///documents';
  mockDecodedPhoto();
});

it('moves the encoded photo into the document directory and returns its relative path', async () => {
  const imageUri = await imageStore.saveImage(photo);
  expect(listJpegUris()).toEqual([`file:///documents/${imageUri}`]);
});

it("deletes the picker's full-size copy", async () => {
  mockExistingUris.add(photo.uri);
  await imageStore.saveImage(photo);
  expect(mockExistingUris).not.toContain(photo.uri);
});

it('stores each photo in a file of its own', async () => {
  await imageStore.saveImage(photo);
  await imageStore.saveImage(photo);
  expect(listJpegUris()).toHaveLength(2);
});

it.each([
  [1601, 1200, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])('limits the longer edge of a %i × %i photo', async (width, height, expectedSize) => {
  const { context } = mockDecodedPhoto(width, height);
  await imageStore.saveImage(photo);
  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('re-encodes a photo of 1,600 px as a JPEG without resizing it', async () => {
  const { context, image } = mockDecodedPhoto(1600, 900);
  await imageStore.saveImage(photo);

  expect(context.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('releases the bitmaps when encoding fails', async () => {
  const { image } = mockDecodedPhoto();
  image.saveAsync.mockRejectedValue(new Error('Disk full'));

  await expect(imageStore.saveImage(photo)).rejects.toThrow('Disk full');
  expect(image.release).toHaveBeenCalled();
});

it('resolves a stored path against the current document directory', async () => {
  const imageUri = await imageStore.saveImage(photo);
  Paths.document = 'file:///updated/documents';
  expect(imageStore.resolveImageUri(imageUri)).toBe(`file:///updated/documents/${imageUri}`);
});

it('deletes a stored file', async () => {
  await imageStore.deleteImage(await imageStore.saveImage(photo));
  expect(listJpegUris()).toEqual([]);
});

it('ignores the deletion of a missing file', async () => {
  await expect(imageStore.deleteImage('step-images/missing.jpg')).resolves.toBeUndefined();
});
