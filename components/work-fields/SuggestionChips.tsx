import {useEffect, useRef, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/theme';
import {Chip} from '../Chip';
import {useFormScroller} from '../forms/FormScreen';
import {messages} from './messages';

interface SuggestionChipsProps {
  suggestions: string[];
  onChoose: (suggestion: string) => void;
}

/** Leaves room for the field above the chips. */
const SCROLL_MARGIN_PT = 160;

/** Earlier values under a field. They scroll clear of the keyboard when they appear. */
export function SuggestionChips({
  suggestions,
  onChoose,
}: SuggestionChipsProps): ReactElement | null {
  const {formatMessage} = useIntl();
  const {scrollToView} = useFormScroller();
  const rowRef = useRef<View>(null);
  const hasSuggestions = suggestions.length > 0;

  useEffect(() => {
    if (hasSuggestions) {
      scrollToView(rowRef.current, SCROLL_MARGIN_PT);
    }
  }, [hasSuggestions, scrollToView]);

  if (!hasSuggestions) {
    return null;
  }
  return (
    <View ref={rowRef} style={styles.row}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion}
            label={suggestion}
            accessibilityLabel={formatMessage(messages.useSuggestion, {
              suggestion,
            })}
            onPress={() => onChoose(suggestion)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {marginHorizontal: -spacing.screen, marginVertical: -spacing.sm},
  chips: {gap: spacing.sm, paddingHorizontal: spacing.screen},
});
