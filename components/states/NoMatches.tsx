import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {commonMessages} from '../../i18n/commonMessages';
import {Button} from '../Button';
import {EmptyState} from './EmptyState';

interface NoMatchesProps {
  description: string;
  clearLabel?: string;
  onClear: () => void;
}

export function NoMatches({
  description,
  clearLabel,
  onClear,
}: NoMatchesProps): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <EmptyState
      title={formatMessage(commonMessages.noMatches)}
      description={description}>
      <Button
        label={clearLabel ?? formatMessage(commonMessages.clearSearch)}
        variant="secondary"
        onPress={onClear}
      />
    </EmptyState>
  );
}
