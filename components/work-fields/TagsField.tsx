import {useFormikContext} from 'formik';
import {useMemo, useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {filterSuggestions} from '../../catalog/works/suggestions';
import {normalizeTags, splitAtTagSeparators} from '../../catalog/works/tags';
import {radii, spacing} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';
import {useListSuggestionsQuery} from '../../store/works';
import {Chip} from '../Chip';
import {BareTextInput} from '../forms/BareTextInput';
import {FieldFrame} from '../forms/FieldFrame';
import {FieldRow, getColumnStyle} from '../forms/FieldRow';
import {fieldMessages, messages} from './messages';
import {SuggestionChips} from './SuggestionChips';
import type {WorkFormValues} from './workFormValues';

const MIN_INPUT_WIDTH_PT = 88;

export function TagsField(): ReactElement {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const {values, errors, setValues, setFieldTouched} =
    useFormikContext<WorkFormValues>();
  const {tags, tagText} = values;
  const [isFocused, setIsFocused] = useState(false);
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  const {data: earlierTags} = useListSuggestionsQuery('tags', {
    skip: !hasBeenFocused,
  });
  const suggestions = useMemo(
    () =>
      filterSuggestions(
        (earlierTags ?? []).filter(tag => !tags.includes(tag)),
        tagText,
      ),
    [earlierTags, tags, tagText],
  );

  function setTags(nextTags: string[], nextTagText: string): void {
    setFieldTouched('tags', true, false);
    setValues({...values, tags: normalizeTags(nextTags), tagText: nextTagText});
  }

  function addTag(tag: string): void {
    setTags([...tags, tag], '');
  }

  function removeTag(removedTag: string): void {
    setTags(
      tags.filter(tag => tag !== removedTag),
      tagText,
    );
  }

  /** The text before each comma becomes a chip. */
  function changeTagText(text: string): void {
    const parts = splitAtTagSeparators(text);
    setTags([...tags, ...parts.slice(0, -1)], parts[parts.length - 1]);
  }

  return (
    <>
      <FieldRow names={['tags']}>
        <FieldFrame label={formatMessage(fieldMessages.tags)}>
          <View
            style={[
              styles.box,
              isFocused && styles.focusedBox,
              errors.tags !== undefined && styles.invalidBox,
            ]}>
            {tags.map(tag => (
              <Chip
                key={tag}
                label={tag}
                trailingIcon="close"
                accessibilityLabel={formatMessage(messages.removeTag, {tag})}
                onPress={() => removeTag(tag)}
              />
            ))}
            <BareTextInput
              aria-label={formatMessage(messages.addTag)}
              placeholder={formatMessage(messages.addTag)}
              value={tagText}
              autoCapitalize="none"
              enterKeyHint="done"
              submitBehavior={tagText === '' ? 'blurAndSubmit' : 'submit'}
              onChangeText={changeTagText}
              onSubmitEditing={() => addTag(tagText)}
              onFocus={() => {
                setIsFocused(true);
                setHasBeenFocused(true);
              }}
              onBlur={() => setIsFocused(false)}
              style={[getColumnStyle(MIN_INPUT_WIDTH_PT), styles.input]}
            />
          </View>
        </FieldFrame>
      </FieldRow>
      <SuggestionChips suggestions={suggestions} onChoose={addTag} />
    </>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focusedBox: {borderColor: colors.text},
  invalidBox: {borderColor: colors.danger},
  input: {flexShrink: 0, paddingHorizontal: spacing.xs},
}));
