import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import type {SessionStatus} from '../../../wall/sessionStatus';
import type {WallArtwork} from '../../../wall/wallArtwork';
import {ControlPanel} from '../ControlPanel';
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
      <ControlPanel
        buttons={
          <Button
            label={formatMessage(messages.usePhoto)}
            icon="image"
            onPress={onUsePhoto}
          />
        }>
        <Banner
          icon="wall"
          title={formatMessage(messages.noWallTitle)}
          description={timeoutText}
        />
      </ControlPanel>
    );
  }
  return (
    <ControlPanel>
      {prompt && <Pill text={prompt} />}
      <SizeNotice artwork={artwork} />
    </ControlPanel>
  );
}
