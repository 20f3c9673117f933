import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {commonMessages} from '../../i18n/commonMessages';
import {Button} from '../Button';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  title?: string;
  description?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  description,
  onRetry,
}: ErrorStateProps): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <EmptyState
      title={title ?? formatMessage(commonMessages.loadFailedTitle)}
      description={
        description ?? formatMessage(commonMessages.loadFailedDescription)
      }>
      <Button label={formatMessage(commonMessages.retry)} onPress={onRetry} />
    </EmptyState>
  );
}
