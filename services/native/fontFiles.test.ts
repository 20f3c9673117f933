import '../../test/native-modules/fileSystem';
import {File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';
import {fontFiles} from './fontFiles';

const FONT_BYTES = new Uint8Array([0, 1, 0, 0]);

it.each([
  ['ios', 'SourceSerif4_400Regular_Italic.ttf'],
  ['android', 'fonts/SourceSerif4-Italic.ttf'],
])('on %s reads %s from the app bundle', async (os, bundlePath) => {
  Platform.OS = os;
  const file = new File(Paths.bundle, bundlePath);
  file.create({intermediates: true});
  file.write(FONT_BYTES);

  expect(await fontFiles.readFont('SourceSerif4-Italic')).toEqual(FONT_BYTES);
});
