import type {SkImage} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {needsCornerCheck} from '../../catalog/captures/captureFlags';
import type {CorrectionSource} from '../../catalog/images/correctedSize';
import {CornerEditor} from '../../components/corner-editor/CornerEditor';
import {isConvexQuad} from '../../imaging/geometry/quad';
import type {PhotoAnalysis} from '../../imaging/ImageProcessor';
import {FULL_FRAME} from '../../imaging/types';
import {HintText, type Hint} from './HintText';
import {messages} from './messages';
import {ToolLayout} from './ToolLayout';
import type {CorrectionHistory} from './useCorrectionHistory';
import {useOutlineDetection} from './useOutlineDetection';

interface CornersToolProps {
  history: CorrectionHistory;
  image: SkImage;
  source: CorrectionSource;
  analysis?: PhotoAnalysis;
}

const NEXT_ROTATION_DEGREES = {0: 90, 90: 180, 180: 270, 270: 0} as const;

export function CornersTool({
  history,
  image,
  source,
  analysis,
}: CornersToolProps): ReactElement {
  const {formatMessage} = useIntl();
  const {isDetecting, detectionHint, selectNextOutline} = useOutlineDetection(
    source.rawPath,
    history,
  );
  const {applyChanges} = history;
  const {corners, rotationDegrees} = history.correction;

  function getHint(): Hint {
    if (isDetecting) {
      return {kind: 'status', message: messages.detecting};
    }
    if (!isConvexQuad(corners)) {
      return {kind: 'warning', message: messages.notConvexHint};
    }
    if (detectionHint) {
      return detectionHint;
    }
    return analysis && needsCornerCheck(analysis, corners)
      ? {kind: 'warning', message: messages.uncertainHint}
      : {kind: 'instruction', message: messages.dragHint};
  }

  return (
    <ToolLayout
      history={history}
      picture={
        <CornerEditor
          image={image}
          corners={corners}
          rotationDegrees={rotationDegrees}
          onChange={movedCorners => applyChanges({corners: movedCorners})}
        />
      }
      actions={[
        {
          icon: 'scan',
          label: formatMessage(messages.detect),
          isDisabled: isDetecting,
          onPress: selectNextOutline,
        },
        {
          icon: 'corners',
          label: formatMessage(messages.fullFrame),
          onPress: () => applyChanges({corners: FULL_FRAME}),
        },
        {
          icon: 'rotate',
          label: formatMessage(messages.rotate),
          onPress: () =>
            applyChanges({
              rotationDegrees: NEXT_ROTATION_DEGREES[rotationDegrees],
            }),
        },
      ]}
      resetValues={{
        corners: (analysis ?? source.correction).corners,
        rotationDegrees: source.correction.rotationDegrees,
      }}>
      <HintText {...getHint()} />
    </ToolLayout>
  );
}
