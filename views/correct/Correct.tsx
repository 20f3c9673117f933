import type {ReactElement} from 'react';
import type {RouteParams} from '../../navigation/routes';
import {AdjustMode} from './AdjustMode';
import {RecorrectMode} from './RecorrectMode';
import {SaveMode} from './SaveMode';

export function Correct(params: RouteParams['Correct']): ReactElement {
  switch (params.mode) {
    case 'save':
      return <SaveMode pendingCaptureIds={params.pendingCaptureIds} />;
    case 'adjust':
      return <AdjustMode pendingCaptureId={params.pendingCaptureId} />;
    case 'recorrect':
      return <RecorrectMode versionId={params.versionId} />;
  }
}
