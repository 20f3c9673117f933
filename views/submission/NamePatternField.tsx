import {useField} from 'formik';
import {type ReactElement, useRef} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {TextField} from '../../components/forms/TextField';
import {
  NAME_TOKENS,
  type NameToken,
} from '../../exporting/submission/namePattern';
import {spacing} from '../../helpers/theme';
import {messages, tokenMessages} from './messages';

export function NamePatternField({
  firstFileName,
}: {
  firstFileName: string;
}): ReactElement {
  const {formatMessage} = useIntl();
  const [{value}, , {setValue}] = useField<string>('namePattern');
  const selection = useRef({start: value.length, end: value.length});

  function insertToken(token: NameToken): void {
    const {start, end} = selection.current;
    const textBeforeCursor = `${value.slice(0, start)}{${token}}`;
    const cursorIndex = textBeforeCursor.length;
    selection.current = {start: cursorIndex, end: cursorIndex};
    setValue(textBeforeCursor + value.slice(end));
  }

  return (
    <View style={styles.field}>
      <TextField
        name="namePattern"
        label={formatMessage(messages.namePattern)}
        hint={formatMessage(messages.namePatternHint, {
          fileName: firstFileName,
        })}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSelectionChange={({nativeEvent}) => {
          selection.current = nativeEvent.selection;
        }}
      />
      <View style={styles.tokens}>
        {NAME_TOKENS.map(token => {
          const label = formatMessage(tokenMessages[token]);
          return (
            <Chip
              key={token}
              label={label}
              trailingIcon="plus"
              accessibilityLabel={formatMessage(messages.addToken, {
                token: label,
              })}
              onPress={() => insertToken(token)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
  tokens: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
