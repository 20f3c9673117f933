import {useField} from 'formik';
import type {ReactElement} from 'react';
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

export function StatusField({isOptional}: StatusFieldProps): ReactElement {
  const {formatMessage} = useIntl();
  const [{value}, , {setValue}] = useField<WorkStatus | null>('status');
  return (
    <ChipGroup role="radiogroup" label={formatMessage(fieldMessages.status)}>
      {WORK_STATUSES.map(status => (
        <Chip
          key={status}
          role="radio"
          label={formatMessage(statusMessages[status])}
          isSelected={status === value}
          onPress={() =>
            setValue(isOptional && status === value ? null : status)
          }
        />
      ))}
    </ChipGroup>
  );
}
