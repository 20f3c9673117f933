import {useState, type ComponentType, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {SheetTitle} from '../../components/sheets/SheetTitle';
import {useActiveTheme} from '../../helpers/useActiveTheme';
import {commonMessages} from '../../i18n/commonMessages';
import type {
  DateRequest,
  InlineDatePickerProps,
} from '../../services/DatePicker';
import {messages} from './messages';

interface DateDialogProps extends DateRequest {
  Calendar: ComponentType<InlineDatePickerProps>;
  onClose: (date: Date) => void;
}

export function DateDialog({
  Calendar,
  value,
  maximumDate,
  onClose,
}: DateDialogProps): ReactElement {
  const {formatMessage} = useIntl();
  const theme = useActiveTheme();
  const [date, setDate] = useState(value);
  return (
    <>
      <SheetTitle title={formatMessage(messages.changeDate)} />
      <Calendar
        value={date}
        maximumDate={maximumDate}
        accentColor={theme.colors.accent}
        colorScheme={theme.name}
        onChange={setDate}
      />
      <Button
        label={formatMessage(commonMessages.save)}
        onPress={() => onClose(date)}
      />
    </>
  );
}
