import {BatchReview} from '../../views/batch-review/BatchReview';
import {Correct} from '../../views/correct/Correct';
import type {ScreenRegistry} from '../routes';

export const correctScreens: Partial<ScreenRegistry> = {
  BatchReview: {
    Component: BatchReview,
    presentation: 'modal',
    isAlwaysDark: true,
  },
  Correct: {Component: Correct, presentation: 'modal', isAlwaysDark: true},
};
