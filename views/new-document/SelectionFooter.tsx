import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {MAX_DOCUMENT_WORK_COUNT} from '../../studio/documents/DocumentRequest';
import {messages} from './messages';

interface SelectionFooterProps {
  count: number;
  onContinue: () => void;
}

export function SelectionFooter({
  count,
  onContinue,
}: SelectionFooterProps): ReactElement {
  const {formatMessage} = useIntl();
  const max = MAX_DOCUMENT_WORK_COUNT;
  const isOverLimit = count > max;
  return (
    <>
      <Text
        aria-live="polite"
        variant="caption"
        color={isOverLimit ? 'danger' : 'textSecondary'}
        align="center">
        {formatMessage(isOverLimit ? messages.overLimit : messages.limit, {
          max,
          count: count - max,
        })}
      </Text>
      <Button
        label={formatMessage(messages.continue, {count})}
        isDisabled={count === 0 || isOverLimit}
        onPress={onContinue}
      />
    </>
  );
}
