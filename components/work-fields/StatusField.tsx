import {useField} from 'formik';
import {memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {WORK_STATUSES, type WorkStatus} from '../../catalog/types';
import {statusMessages} from '../../i18n/workMessages';
import {Chip} from '../Chip';
import {ChipGroup} from './ChipGroup';
import {fieldMessages} from './messages';

interface StatusFieldProps {
  /** Lets a second tap clear the status. */
  isOptional?: boolean;
}

interface StatusChipsProps extends StatusFieldProps {
  value: WorkStatus | null;
  onChange: (status: WorkStatus | null) => void;
}

export function StatusField({isOptional}: StatusFieldProps): ReactElement {
  const [{value}, , {setValue}] = useField<WorkStatus | null>('status');
  return (
    <StatusChips isOptional={isOptional} value={value} onChange={setValue} />
  );
}

const StatusChips = memo(
  ({isOptional, value, onChange}: StatusChipsProps): ReactElement => {
    const {formatMessage} = useIntl();
    return (
      <ChipGroup role="radiogroup" label={formatMessage(fieldMessages.status)}>
        {WORK_STATUSES.map(status => (
          <Chip
            key={status}
            role="radio"
            label={formatMessage(statusMessages[status])}
            isSelected={status === value}
            onPress={() =>
              onChange(isOptional && status === value ? null : status)
            }
          />
        ))}
      </ChipGroup>
    );
  },
);
