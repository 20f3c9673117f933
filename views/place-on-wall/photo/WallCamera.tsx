import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../../components/Button';
import {CameraStatus} from '../../../components/camera-status/CameraStatus';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useServices} from '../../../helpers/useServices';
import {useIsScreenActive} from '../../../navigation/useIsScreenVisible';
import type {CameraLens, CameraState} from '../../../services/Camera';
import {ControlPanel} from '../ControlPanel';
import {messages} from '../messages';
import {StepHeader} from './StepHeader';

interface WallCameraProps {
  lens: CameraLens;
  /** Receives the pending URI of the photo, and reports any failure to the user. */
  onCapture: (uri: Promise<string>) => Promise<void>;
  onBack: () => void;
}

export function WallCamera({
  lens,
  onCapture,
  onBack,
}: WallCameraProps): ReactElement {
  const {formatMessage} = useIntl();
  const {camera} = useServices();
  const isActive = useIsScreenActive();
  const [state, setState] = useState<CameraState>({status: 'stopped'});
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [isCapturing, setIsCapturing] = useState(false);

  async function takePhoto(): Promise<void> {
    if (state.status === 'running') {
      setIsCapturing(true);
      await onCapture(state.controller.takePhoto());
      setIsCapturing(false);
    }
  }

  const shutterButton = (
    <Button
      label={formatMessage(messages.takePhoto)}
      icon="camera"
      isBusy={isCapturing}
      isDisabled={state.status !== 'running'}
      onPress={takePhoto}
    />
  );
  const footer = (
    <ControlPanel buttons={shutterButton}>
      <Text variant="caption" color="textSecondary" align="center">
        {formatMessage(messages.cameraHint)}
      </Text>
    </ControlPanel>
  );

  return (
    <Screen
      layout="fixed"
      header={
        <StepHeader
          title={formatMessage(messages.cameraTitle)}
          onBack={onBack}
        />
      }
      footer={state.status !== 'failed' && footer}>
      <camera.View
        key={attemptIndex}
        lens={lens}
        isActive={isActive}
        onStateChange={setState}
      />
      {state.status !== 'running' && (
        <CameraStatus
          status={state.status}
          onRetry={() => setAttemptIndex(attemptIndex + 1)}
        />
      )}
    </Screen>
  );
}
