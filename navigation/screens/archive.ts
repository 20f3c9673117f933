import {RestoreArchive} from '../../views/restore-archive/RestoreArchive';
import type {ScreenRegistry} from '../routes';

export const archiveScreens: Partial<ScreenRegistry> = {
  RestoreArchive: {Component: RestoreArchive, presentation: 'push'},
};
