import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {FieldFrame} from '../../components/forms/FieldFrame';
import {Text} from '../../components/Text';
import {useSuggestInventoryNumbersQuery} from '../../store/works';
import {messages} from './messages';

/** The consecutive numbers that Save gives to `count` new works. */
export function InventoryRange({count}: {count: number}): ReactElement | null {
  const {formatMessage} = useIntl();
  const {isSubmitting} = useFormikContext();
  // Saving takes these numbers, and a refresh would then show the ones after them.
  const {data: numbers} = useSuggestInventoryNumbersQuery(count, {
    skip: isSubmitting,
  });
  if (!numbers) {
    return null;
  }
  return (
    <FieldFrame label={formatMessage(messages.inventoryNumbers)}>
      <Text variant="bodyLarge">
        {formatMessage(messages.numberRange, {
          count,
          firstNumber: numbers[0],
          lastNumber: numbers[count - 1],
        })}
      </Text>
    </FieldFrame>
  );
}
