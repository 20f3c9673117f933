import {CompareStages} from '../../views/compare-stages/CompareStages';
import {PhotoViewer} from '../../views/photo-viewer/PhotoViewer';
import {SharedFields} from '../../views/shared-fields/SharedFields';
import {WorkDetail} from '../../views/work-detail/WorkDetail';
import {WorkForm} from '../../views/work-form/WorkForm';
import type {ScreenRegistry} from '../routes';

export const worksScreens: Partial<ScreenRegistry> = {
  WorkDetail: {Component: WorkDetail, presentation: 'push'},
  WorkForm: {Component: WorkForm, presentation: 'modal'},
  SharedFields: {Component: SharedFields, presentation: 'modal'},
  PhotoViewer: {
    Component: PhotoViewer,
    presentation: 'modal',
    isAlwaysDark: true,
  },
  CompareStages: {
    Component: CompareStages,
    presentation: 'modal',
    isAlwaysDark: true,
  },
};
