import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {useServices} from '../../helpers/useServices';
import {commonMessages} from '../../i18n/commonMessages';
import type {CameraLens} from '../../services/Camera';
import {Button} from '../Button';
import {Screen} from '../Screen';
import {EmptyState} from '../states/EmptyState';
import {ErrorState} from '../states/ErrorState';
import {messages} from './messages';
import {useCameraAccess} from './useCameraAccess';

interface CameraAccessGuardProps {
  /** A sentence that says what this screen needs the camera for. */
  purpose: string;
  /** A button for doing the job without the camera. */
  alternative?: ReactNode;
  /** Renders the screen once the camera may be used. */
  children: (mainLens: CameraLens, lenses: CameraLens[]) => ReactNode;
}

/** Stands in for a whole screen until there is a camera and permission to use it. */
export function CameraAccessGuard({
  purpose,
  alternative,
  children,
}: CameraAccessGuardProps): ReactNode {
  const {formatMessage} = useIntl();
  const {permissions} = useServices();
  const {access, requestAccess} = useCameraAccess();

  if (access.status === 'granted') {
    const {lenses} = access;
    return children(
      lenses.find(lens => lens.zoomFactor === 1) ?? lenses[0],
      lenses,
    );
  }
  return (
    <Screen>
      {access.status === 'requestable' && (
        <EmptyState
          title={formatMessage(messages.requestTitle)}
          description={formatMessage(messages.requestDescription, {purpose})}>
          <Button
            label={formatMessage(messages.request)}
            onPress={requestAccess}
          />
          {alternative}
        </EmptyState>
      )}
      {access.status === 'blocked' && (
        <EmptyState
          title={formatMessage(messages.blockedTitle)}
          description={formatMessage(messages.blockedDescription, {purpose})}>
          <Button
            label={formatMessage(commonMessages.openSettings)}
            onPress={() => permissions.openSettings()}
          />
          {alternative}
        </EmptyState>
      )}
      {access.status === 'unavailable' && (
        <EmptyState
          title={formatMessage(messages.unavailableTitle)}
          description={formatMessage(messages.unavailableDescription, {
            purpose,
          })}>
          {alternative}
        </EmptyState>
      )}
      {access.status === 'failed' && <ErrorState onRetry={requestAccess} />}
    </Screen>
  );
}
