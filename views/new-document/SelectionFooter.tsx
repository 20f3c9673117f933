import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/forms/FieldFrame';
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
      {isOverLimit && (
        <FieldError
          message={formatMessage(messages.overLimit, {max, count: count - max})}
        />
      )}
      <Button
        label={formatMessage(messages.continue, {count})}
        isDisabled={isOverLimit}
        onPress={onContinue}
      />
    </>
  );
}
