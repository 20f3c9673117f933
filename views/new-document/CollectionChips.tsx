import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../components/Chip';
import {spacing} from '../../helpers/theme';
import {useListCollectionNamesQuery} from '../../store/collections';
import {messages} from './messages';

interface CollectionChipsProps {
  /** `undefined` selects all works. */
  collectionId: string | undefined;
  onChange: (collectionId: string | undefined) => void;
}

export function CollectionChips({
  collectionId,
  onChange,
}: CollectionChipsProps): ReactElement | null {
  const {formatMessage} = useIntl();
  const {data: collections = []} = useListCollectionNamesQuery();
  if (collections.length === 0) {
    return null;
  }
  const allWorks = {id: undefined, name: formatMessage(messages.allWorks)};
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}>
      {[allWorks, ...collections].map(({id, name}) => (
        <Chip
          key={id ?? 'all'}
          role="radio"
          label={name}
          isSelected={id === collectionId}
          onPress={() => onChange(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {marginHorizontal: -spacing.screen},
  chips: {gap: spacing.sm, paddingHorizontal: spacing.screen},
});
