import {File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';
import type {FontFiles, FontName} from '../FontFiles';
import sourcePaths from './bundledFonts.json';

/** Xcode keeps the source file's name. Gradle renames the file, because Android selects a font by file name. */
function getBundlePath(name: FontName): string {
  return Platform.OS === 'ios'
    ? Paths.basename(sourcePaths[name])
    : `fonts/${name}.ttf`;
}

export const fontFiles: FontFiles = {
  async readFont(name) {
    return new File(Paths.bundle, getBundlePath(name)).bytes();
  },
};
