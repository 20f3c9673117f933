export interface PickedPhoto {
  /** A temporary file, to be passed to `FileStorage.importFile`. */
  uri: string;
  fileName: string;
}

export type PhotoPickerResult =
  | {status: 'picked'; photos: PickedPhoto[]}
  | {status: 'cancelled'}
  | {status: 'denied'};

export interface PhotoPicker {
  /** Opens the system picker. Photos are returned in the order of selection. */
  pickPhotos(selectionLimit: number): Promise<PhotoPickerResult>;
}
