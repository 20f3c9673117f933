import type {
  PhotoPicker,
  PhotoPickerResult,
} from '../../../services/PhotoPicker';
import {ObservableValue} from '../../ObservableValue';
import {chooseFiles} from './chooseFiles';

export class FileInputPhotoPicker implements PhotoPicker {
  readonly access = new ObservableValue<'granted' | 'denied' | 'failing'>(
    'granted',
  );

  async pickPhotos(selectionLimit: number): Promise<PhotoPickerResult> {
    if (this.access.getValue() === 'denied') {
      return {status: 'denied'};
    }
    if (this.access.getValue() === 'failing') {
      throw new Error('The "Photo access" control is set to "failing"');
    }
    const files = await chooseFiles('image/*,.heic', selectionLimit > 1);
    if (files.length === 0) {
      return {status: 'cancelled'};
    }
    return {
      status: 'picked',
      photos: files.map(file => ({
        uri: URL.createObjectURL(file),
        fileName: file.name,
      })),
    };
  }
}
