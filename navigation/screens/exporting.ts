import {Export} from '../../views/export/Export';
import {Submission} from '../../views/submission/Submission';
import type {ScreenRegistry} from '../routes';

export const exportingScreens: Partial<ScreenRegistry> = {
  Export: {Component: Export, presentation: 'sheet'},
  Submission: {Component: Submission, presentation: 'push'},
};
