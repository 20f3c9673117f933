import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/states/EmptyState';
import {useNavigation} from '../../navigation/useNavigation';
import {messages} from './messages';

export function EmptyCollection({
  collectionId,
}: {
  collectionId: string;
}): ReactElement {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  return (
    <EmptyState
      title={formatMessage(messages.emptyCollectionTitle)}
      description={formatMessage(messages.emptyCollectionDescription)}>
      <Button
        icon="plus"
        label={formatMessage(messages.addWorks)}
        onPress={() => openScreen('AddToCollection', {collectionId})}
      />
    </EmptyState>
  );
}
