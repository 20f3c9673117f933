import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {ImportResult} from '../../catalog/captures/importPhotos';
import {commonMessages} from '../../i18n/commonMessages';
import {describeError} from '../../i18n/describeError';
import {Button} from '../Button';
import {ListGroup} from '../lists/ListGroup';
import {RowContent} from '../lists/RowContent';
import {SheetTitle} from '../sheets/SheetTitle';
import {messages} from './messages';

interface ImportFailuresDialogProps {
  result: ImportResult;
  onClose: () => void;
}

export function ImportFailuresDialog({
  result: {captures, failures},
  onClose,
}: ImportFailuresDialogProps): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  return (
    <>
      <SheetTitle
        title={formatMessage(messages.failuresTitle, {count: failures.length})}
      />
      <ListGroup>
        {failures.map(({fileName, error}, index) => (
          <RowContent
            key={index}
            icon="warning"
            title={fileName}
            description={describeError(intl, error)}
          />
        ))}
      </ListGroup>
      <Button
        label={
          captures.length > 0
            ? formatMessage(messages.continueImport, {count: captures.length})
            : formatMessage(commonMessages.close)
        }
        onPress={onClose}
      />
    </>
  );
}
