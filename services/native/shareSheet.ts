import Share from 'react-native-share';
import type {ShareSheet} from '../ShareSheet';
import {resolveFileUri} from './storagePaths';

export const shareSheet: ShareSheet = {
  async shareFiles(paths) {
    const urls = paths.map(resolveFileUri);
    // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
    const content = urls.length === 1 ? {url: urls[0]} : {urls};
    await Share.open({...content, failOnCancel: false});
  },
};
