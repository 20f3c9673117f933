import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ListRow} from '../../components/lists/ListRow';
import {useToasts} from '../../components/toasts/useToasts';
import {useServices} from '../../helpers/useServices';
import {useNavigation} from '../../navigation/useNavigation';
import {useGetStudioStatusQuery} from '../../store/entitlement';
import {messages, studioStatusMessages} from './messages';

export function SubscriptionRow(): ReactElement {
  const {formatMessage} = useIntl();
  const {billing} = useServices();
  const {openScreen} = useNavigation();
  const {showError} = useToasts();
  const {data: status} = useGetStudioStatusQuery();
  const title = formatMessage(messages.studio);

  if (status && 'endsAt' in status) {
    return (
      <ListRow
        title={title}
        value={
          status.endsAt
            ? formatMessage(studioStatusMessages[status.kind], {
                date: new Date(status.endsAt),
              })
            : formatMessage(studioStatusMessages.active)
        }
        description={formatMessage(messages.manageSubscription)}
        onPress={() => billing.openSubscriptionSettings().catch(showError)}
      />
    );
  }
  return (
    <ListRow
      title={title}
      value={status && formatMessage(studioStatusMessages[status.kind])}
      onPress={() => openScreen('Paywall', {})}
    />
  );
}
