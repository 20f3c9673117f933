import '../../test/native-modules/fileSystem';
import {NativeModules, Platform} from 'react-native';

const open = jest.fn();
NativeModules.RNShare = {
  open,
  getConstants: () => ({}),
  isBase64File: async () => false,
};
const {shareSheet} = require('./shareSheet');

beforeEach(() => {
  Platform.OS = 'android';
  open.mockResolvedValue({success: true, message: 'OK'});
});

it.each([
  [['cache/a b.jpg'], {url: 'file:///mock/cache/a%20b.jpg'}],
  [
    ['cache/a.jpg', 'cache/b.csv'],
    {urls: ['file:///mock/cache/a.jpg', 'file:///mock/cache/b.csv']},
  ],
])('shares %j as %j', async (paths, expectedContent) => {
  await shareSheet.shareFiles(paths);

  expect(open.mock.lastCall[0]).toMatchObject(expectedContent);
});

it('resolves when the user dismisses the sheet', async () => {
  open.mockResolvedValue({success: false, message: 'CANCELED'});

  await expect(shareSheet.shareFiles(['cache/a.jpg'])).resolves.toBeUndefined();
});

it('rejects when the receiving app fails', async () => {
  const error = Object.assign(new Error('activityError'), {code: 'error'});
  open.mockRejectedValue(error);

  await expect(shareSheet.shareFiles(['cache/a.jpg'])).rejects.toBe(error);
});
