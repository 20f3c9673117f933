import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {formatEnteredDimensions} from '../../../catalog/captions';
import {Banner} from '../../../components/Banner';
import {useNavigation} from '../../../navigation/useNavigation';
import {DEFAULT_WIDTH_CM} from '../../../wall/trueSize';
import type {WallArtwork} from '../../../wall/wallArtwork';
import {messages} from '../messages';

const NOTICES = {
  default: {
    title: messages.defaultSizeTitle,
    description: messages.defaultSizeDescription,
    action: messages.addDimensions,
  },
  longEdge: {
    title: messages.mismatchTitle,
    description: messages.mismatchDescription,
    action: messages.editDimensions,
  },
};

/** Says why the size is an estimate, if it is one. */
export function SizeNotice({artwork}: {artwork: WallArtwork}): ReactNode {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {work, source} = artwork;
  if (source === 'entered') {
    return null;
  }
  const {title, description, action} = NOTICES[source];
  const dimensions = formatEnteredDimensions({...work, depth: null});
  return (
    <Banner
      icon="info"
      title={formatMessage(title, {width: DEFAULT_WIDTH_CM})}
      description={formatMessage(description, {dimensions})}
      action={{
        label: formatMessage(action),
        onPress: () => openScreen('WorkForm', {workId: work.id, isNew: false}),
      }}
    />
  );
}
