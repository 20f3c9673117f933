import {useField, useFormikContext} from 'formik';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {FieldRow, getColumnStyle} from '../forms/FieldRow';
import {TextField} from '../forms/TextField';
import {TextRow} from '../forms/TextRow';
import {Icon} from '../Icon';
import {Divider} from '../lists/Divider';
import {RowContent} from '../lists/RowContent';
import {Touchable} from '../Touchable';
import {FieldSuggestions} from './FieldSuggestions';
import {fieldMessages, messages} from './messages';
import {SuggestionChips} from './SuggestionChips';
import type {WorkFormValues} from './workFormValues';

const OPTIONAL_NAMES = [
  'price',
  'location',
  'edition',
  'inscriptions',
] as const;
const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF', 'JPY'];

/** Fields that few users need. */
export function OptionalFields(): ReactElement {
  const {formatMessage} = useIntl();
  const [lastFocusedName, setLastFocusedName] = useState<
    'currency' | 'location'
  >();
  return (
    <Disclosure>
      <FieldRow names={['price', 'currency']}>
        <TextField
          name="price"
          label={formatMessage(fieldMessages.price)}
          hidesErrorText
          inputMode="decimal"
          style={getColumnStyle(180, 8)}
        />
        <TextField
          name="currency"
          label={formatMessage(fieldMessages.currency)}
          hidesErrorText
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
          onFocus={() => setLastFocusedName('currency')}
          style={getColumnStyle(82)}
        />
      </FieldRow>
      {lastFocusedName === 'currency' && <CurrencySuggestions />}
      <TextRow
        name="location"
        label={formatMessage(fieldMessages.location)}
        onFocus={() => setLastFocusedName('location')}
      />
      {lastFocusedName === 'location' && <FieldSuggestions name="location" />}
      <TextRow
        name="edition"
        label={formatMessage(fieldMessages.edition)}
        placeholder={formatMessage(messages.editionPlaceholder)}
        autoCorrect={false}
      />
      <TextRow
        name="inscriptions"
        label={formatMessage(fieldMessages.inscriptions)}
        placeholder={formatMessage(messages.inscriptionsPlaceholder)}
        multiline
      />
    </Disclosure>
  );
}

function CurrencySuggestions(): ReactElement {
  const [, , {setValue}] = useField<string>('currency');
  return (
    <SuggestionChips suggestions={COMMON_CURRENCIES} onChoose={setValue} />
  );
}

/** Starts collapsed unless an optional field has a value. An error keeps it open. */
function Disclosure({children}: {children: ReactNode}): ReactElement {
  const {formatMessage} = useIntl();
  const {values, errors} = useFormikContext<WorkFormValues>();
  const hasValue = OPTIONAL_NAMES.some(name => values[name] !== '');
  const hasError =
    'currency' in errors || OPTIONAL_NAMES.some(name => name in errors);
  const [isExpanded, setIsExpanded] = useState(hasValue);

  // A preset can fill the fields while they are collapsed.
  useEffect(() => {
    if (hasValue) {
      setIsExpanded(true);
    }
  }, [hasValue]);

  return (
    <>
      <View>
        <Divider />
        <Touchable
          aria-label={formatMessage(messages.moreDetails)}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded || hasError)}>
          <RowContent
            title={formatMessage(messages.moreDetails)}
            description={formatMessage(messages.moreDetailsDescription)}
            trailing={<Icon name={isExpanded ? 'up' : 'down'} size={18} />}
          />
        </Touchable>
      </View>
      {isExpanded && children}
    </>
  );
}
