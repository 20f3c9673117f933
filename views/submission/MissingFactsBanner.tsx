import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {Work} from '../../catalog/types';
import {hasDefaultTitle} from '../../catalog/works/hasDefaultTitle';
import {Banner} from '../../components/Banner';
import {useNavigation} from '../../navigation/useNavigation';
import {messages} from './messages';

interface MissingFactsBannerProps {
  works: Work[];
  isAnonymous: boolean;
}

function hasIncompleteCaption(work: Work): boolean {
  return (
    hasDefaultTitle(work) ||
    work.medium === '' ||
    [work.year, work.height, work.width].includes(null)
  );
}

/** Names what the image list would lack, and opens the form that adds it: first the artist, and then the captions. */
export function MissingFactsBanner({
  works,
  isAnonymous,
}: MissingFactsBannerProps): ReactElement | null {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const worksWithoutArtist = works.filter(({artist}) => artist === '');
  const needsArtist = !isAnonymous && worksWithoutArtist.length > 0;
  const incompleteWorks = needsArtist
    ? worksWithoutArtist
    : works.filter(hasIncompleteCaption);
  const workIds = incompleteWorks.map(({id}) => id);

  function openForm(): Promise<void> {
    if (workIds.length === 1) {
      return openScreen('WorkForm', {workId: workIds[0], isNew: false});
    }
    return needsArtist
      ? openScreen('SharedFields', {workIds, isNew: false})
      : openScreen('CaptionForm', {workIds});
  }

  if (workIds.length === 0) {
    return null;
  }
  const fact = needsArtist ? 'missingArtist' : 'missingCaption';
  return (
    <Banner
      icon="warning"
      iconColor="warning"
      title={formatMessage(messages[`${fact}Title`], {count: workIds.length})}
      description={formatMessage(messages[`${fact}Description`])}
      action={{label: formatMessage(messages.fillIn), onPress: openForm}}
    />
  );
}
