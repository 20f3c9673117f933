import {useField} from 'formik';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {RowContent} from '../../components/lists/RowContent';
import {Text} from '../../components/Text';
import {spacing} from '../../helpers/theme';
import {messages} from './messages';

/** Fills the sheet that has the most labels. */
const MAX_COPY_COUNT = 30;

/** A row for a `ListGroup`. */
export function CopyCountField(): ReactElement {
  const {formatMessage, formatNumber} = useIntl();
  const [{value}, , {setValue}] = useField<number>('copyCount');
  return (
    <RowContent
      title={formatMessage(messages.copyCount)}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            accessibilityLabel={formatMessage(messages.decrease)}
            isDisabled={value === 1}
            onPress={() => setValue(value - 1)}
          />
          <Text
            aria-live="polite"
            variant="headline"
            align="center"
            style={styles.value}>
            {formatNumber(value)}
          </Text>
          <IconButton
            icon="plus"
            edge="end"
            accessibilityLabel={formatMessage(messages.increase)}
            isDisabled={value === MAX_COPY_COUNT}
            onPress={() => setValue(value + 1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  value: {minWidth: spacing.xl},
});
