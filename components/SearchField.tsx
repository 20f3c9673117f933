import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {hasLargeText} from '../helpers/hasLargeText';
import {radii, spacing} from '../helpers/theme';
import {createThemedStyles} from '../helpers/useActiveTheme';
import {commonMessages} from '../i18n/commonMessages';
import {BareTextInput} from './forms/BareTextInput';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  placeholder,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" color="textSecondary" />
      <BareTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={
          hasLargeText() ? formatMessage(commonMessages.search) : placeholder
        }
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          color="textSecondary"
          accessibilityLabel={formatMessage(commonMessages.clearSearchText)}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  input: {flex: 1},
}));
