import {File} from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';
import type {FileTransfer} from '../FileTransfer';
import {resolveAbsolutePath, resolveFileUri} from './storagePaths';

export const fileTransfer: FileTransfer = {
  async uploadFile({url, path, headers, signal, onActivity}) {
    const {status} = await new File(resolveFileUri(path)).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: onActivity,
      // A background session waits instead of failing when the connection is lost.
      sessionType: 'foreground',
    });
    return status;
  },

  // expo-file-system reports a download's status code only inside an error message.
  async downloadFile({url, path, headers, signal, onActivity}) {
    const task = BlobUtil.config({path: resolveAbsolutePath(path)})
      .fetch('GET', url, headers)
      .progress(onActivity);
    signal.addEventListener('abort', () => task.cancel());
    return (await task).info().status;
  },
};
