import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {useAddPhoto} from '../../components/add-photo/useAddPhoto';
import {Button} from '../../components/Button';
import {CameraAccessGuard} from '../../components/camera-access/CameraAccessGuard';
import {MaxFontScaleContext} from '../../components/Text';
import {GuidanceStore} from '../../guidance/GuidanceStore';
import type {RouteParams} from '../../navigation/routes';
import {CameraScreen} from './CameraScreen';
import {messages} from './messages';
import {GuidanceContext} from './useGuidance';

/** Larger text in the controls and cards would leave no room for the picture. */
const MAX_CAMERA_FONT_SCALE = 1.2;

export function Capture({
  target,
  batchId,
}: RouteParams['Capture']): ReactElement {
  const {formatMessage} = useIntl();
  const [guidanceStore] = useState(() => new GuidanceStore());
  const {importPhotos} = useAddPhoto();
  const startImport = (): Promise<void> => importPhotos(target);

  return (
    <CameraAccessGuard
      purpose={formatMessage(messages.cameraPurpose)}
      alternative={
        <Button
          label={formatMessage(messages.importInstead)}
          variant="secondary"
          onPress={startImport}
        />
      }>
      {(mainLens, lenses) => (
        <GuidanceContext value={guidanceStore}>
          <MaxFontScaleContext value={MAX_CAMERA_FONT_SCALE}>
            <CameraScreen
              target={target}
              resumedBatchId={batchId}
              mainLens={mainLens}
              lenses={lenses}
              onImport={startImport}
            />
          </MaxFontScaleContext>
        </GuidanceContext>
      )}
    </CameraAccessGuard>
  );
}
