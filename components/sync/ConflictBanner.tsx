import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {useNavigation} from '../../navigation/useNavigation';
import {useFindWorkDetailsQuery} from '../../store/works';
import {Banner} from '../Banner';
import {messages} from './messages';

/** Renders nothing unless the work has a conflict copy or shares its inventory number. */
export function ConflictBanner({
  workId,
}: {
  workId: string;
}): ReactElement | null {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {currentData: details} = useFindWorkDetailsQuery(workId);
  if (details?.work.syncState !== 'conflict') {
    return null;
  }
  const label = formatMessage(messages.review);
  return details.conflictCopies.length > 0 ? (
    <Banner
      icon="warning"
      iconColor="danger"
      title={formatMessage(messages.conflictTitle)}
      description={formatMessage(messages.conflictDescription)}
      action={{label, onPress: () => openScreen('ConflictReview', {workId})}}
    />
  ) : (
    <Banner
      icon="warning"
      iconColor="danger"
      title={formatMessage(messages.duplicateTitle)}
      description={formatMessage(messages.duplicateDescription, {
        inventoryNumber: details.work.inventoryNumber,
      })}
      action={{label, onPress: () => openScreen('DuplicateNumbers', {workId})}}
    />
  );
}
