import {useField} from 'formik';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {getColumnStyle} from '../../components/forms/FieldRow';
import {SegmentedField} from '../../components/forms/SegmentedField';
import {TextField} from '../../components/forms/TextField';
import {ToggleField} from '../../components/forms/ToggleField';
import {ListGroup} from '../../components/lists/ListGroup';
import {PADDING_OPTIONS} from '../../exporting/submission/submissionSettings';
import {spacing} from '../../helpers/theme';
import {messages, paddingMessages} from './messages';
import {NamePatternField} from './NamePatternField';

const MIN_NUMBER_WIDTH_PT = 110;

export function RuleFields({
  firstFileName,
}: {
  firstFileName: string;
}): ReactElement {
  const {formatMessage} = useIntl();
  const [{value: isAnonymous}] = useField<boolean>('isAnonymous');
  return (
    <>
      <View style={styles.row}>
        <TextField
          name="longEdgePx"
          label={formatMessage(messages.longEdge)}
          inputMode="numeric"
          style={getColumnStyle(MIN_NUMBER_WIDTH_PT)}
        />
        <TextField
          name="sizeCapMb"
          label={formatMessage(messages.sizeCap)}
          inputMode="decimal"
          style={getColumnStyle(MIN_NUMBER_WIDTH_PT)}
        />
      </View>
      <SegmentedField
        name="padding"
        label={formatMessage(messages.padding)}
        options={PADDING_OPTIONS.map(value => ({
          value,
          label: formatMessage(paddingMessages[value]),
        }))}
      />
      <NamePatternField firstFileName={firstFileName} />
      <ListGroup
        footnote={
          isAnonymous ? formatMessage(messages.anonymousFootnote) : undefined
        }>
        <ToggleField
          name="isAsciiOnly"
          label={formatMessage(messages.asciiOnly)}
          description={formatMessage(messages.asciiOnlyDescription)}
        />
        <ToggleField
          name="isAnonymous"
          label={formatMessage(messages.anonymous)}
          description={formatMessage(messages.anonymousDescription)}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
});
