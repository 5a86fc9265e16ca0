export interface PickedPhoto {
  /** A temporary copy in the app's cache directory, never the library's own file. */
  uri: string;
}

export type PhotoPickResult =
  { status: 'picked'; photo: PickedPhoto } | { status: 'canceled' } | { status: 'denied' };

export interface PhotoPicker {
  pickPhoto(): Promise<PhotoPickResult>;
  /** The photo that was picked while Android had destroyed the app, if any. */
  getPendingPhoto(): Promise<PickedPhoto | undefined>;
}

export interface ImageStore {
  /** Stores a downscaled JPEG of `photo` and returns its `Step.imageUri`. */
  saveImage(photo: PickedPhoto): Promise<string>;
  /** The URI at which expo-image finds a stored `imageUri`. */
  resolveImageUri(imageUri: string): string;
  /** Does nothing if the file is missing. */
  deleteImage(imageUri: string): Promise<void>;
}
