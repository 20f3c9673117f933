import {useEffect, useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {AppState} from 'react-native';
import {Button} from '../../../components/Button';
import {CameraAccessGuard} from '../../../components/camera-access/CameraAccessGuard';
import {Screen} from '../../../components/Screen';
import {useIsScreenVisible} from '../../../navigation/useIsScreenVisible';
import {useGetArAvailabilityQuery} from '../../../store/wall';
import type {WallArtwork} from '../../../wall/wallArtwork';
import {LoadStatus} from '../LoadStatus';
import {messages} from '../messages';
import {ArScreen} from './ArScreen';
import {ArUnavailable} from './ArUnavailable';

interface ArModeProps {
  artwork: WallArtwork;
  onUsePhoto: () => void;
}

export function ArMode({artwork, onUsePhoto}: ArModeProps): ReactElement {
  const {formatMessage} = useIntl();
  const {data: availability, isError, refetch} = useGetArAvailabilityQuery();
  const isScreenVisible = useIsScreenVisible();
  const [sessionIndex, setSessionIndex] = useState(0);

  // The user returns from the store.
  useEffect(() => {
    if (availability === 'needsInstall') {
      const subscription = AppState.addEventListener('change', () => refetch());
      return () => subscription.remove();
    }
  }, [availability, refetch]);

  if (availability !== 'supported') {
    const cause = isError ? 'checkFailed' : availability;
    return (
      <Screen>
        {cause ? (
          <ArUnavailable
            cause={cause}
            onCheckAgain={refetch}
            onUsePhoto={onUsePhoto}
          />
        ) : (
          <LoadStatus error={undefined} onRetry={refetch} />
        )}
      </Screen>
    );
  }
  return (
    <CameraAccessGuard
      purpose={formatMessage(messages.cameraPurpose)}
      alternative={
        <Button
          label={formatMessage(messages.usePhoto)}
          variant="secondary"
          onPress={onUsePhoto}
        />
      }>
      {() =>
        // Viro cannot be paused, so a covered screen releases the camera by ending its session.
        isScreenVisible ? (
          <ArScreen
            key={sessionIndex}
            artwork={artwork}
            onRestart={() => setSessionIndex(sessionIndex + 1)}
            onUsePhoto={onUsePhoto}
          />
        ) : (
          <Screen>{null}</Screen>
        )
      }
    </CameraAccessGuard>
  );
}
