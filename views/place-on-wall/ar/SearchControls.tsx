import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import type {SessionStatus} from '../../../wall/sessionStatus';
import type {WallArtwork} from '../../../wall/wallArtwork';
import {messages} from '../messages';
import {Pill} from '../placement/Pill';
import {SizeNotice} from '../placement/SizeNotice';
import {useAnnouncement} from '../useAnnouncement';

interface SearchControlsProps {
  artwork: WallArtwork;
  status: SessionStatus;
  onUsePhoto: () => void;
}

/** The controls of the AR screen until the work is placed. */
export function SearchControls({
  artwork,
  status,
  onUsePhoto,
}: SearchControlsProps): ReactElement {
  const {formatMessage} = useIntl();
  const prompt = status.banner ? null : formatMessage(messages.tapToPlace);
  const timeoutText = formatMessage(messages.noWallDescription);
  useAnnouncement(status.hasSearchTimedOut ? timeoutText : prompt);

  if (status.hasSearchTimedOut) {
    return (
      <>
        <Banner
          icon="wall"
          title={formatMessage(messages.noWallTitle)}
          description={timeoutText}
        />
        <Button
          label={formatMessage(messages.usePhoto)}
          icon="image"
          onPress={onUsePhoto}
        />
      </>
    );
  }
  return (
    <>
      {prompt && <Pill text={prompt} />}
      <SizeNotice artwork={artwork} />
    </>
  );
}
