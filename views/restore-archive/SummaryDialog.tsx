import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ListGroup} from '../../components/lists/ListGroup';
import {ListRow} from '../../components/lists/ListRow';
import {SheetTitle} from '../../components/sheets/SheetTitle';
import {commonMessages} from '../../i18n/commonMessages';
import type {RestoreSummary} from '../../studio/archive/restoreLibrary';
import {countMessages, messages} from './messages';

interface SummaryDialogProps {
  summary: RestoreSummary;
  onClose: (isConfirmed: boolean) => void;
}

const COUNT_NAMES = Object.keys(
  countMessages,
) as (keyof typeof countMessages)[];

export function SummaryDialog({
  summary: {exportedAt, hasChanges, counts},
  onClose,
}: SummaryDialogProps): ReactElement {
  const {formatMessage, formatNumber} = useIntl();
  return (
    <>
      <SheetTitle
        title={formatMessage(
          hasChanges ? messages.summaryTitle : messages.upToDateTitle,
        )}
        description={formatMessage(messages.exportedAt, {
          date: new Date(exportedAt),
        })}
      />
      <ListGroup>
        {COUNT_NAMES.filter(name => counts[name] > 0).map(name => (
          <ListRow
            key={name}
            title={formatMessage(countMessages[name])}
            value={formatNumber(counts[name])}
          />
        ))}
      </ListGroup>
      {hasChanges && (
        <Button
          label={formatMessage(messages.restore)}
          onPress={() => onClose(true)}
        />
      )}
      <Button
        variant="secondary"
        label={formatMessage(
          hasChanges ? commonMessages.cancel : commonMessages.close,
        )}
        onPress={() => onClose(false)}
      />
    </>
  );
}
