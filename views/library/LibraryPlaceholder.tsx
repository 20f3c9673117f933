import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {NoMatches} from '../../components/states/NoMatches';
import {Skeleton} from '../../components/states/Skeleton';
import {spacing} from '../../helpers/theme';
import {useNavigation} from '../../navigation/useNavigation';
import {EmptyLibrary} from './EmptyLibrary';
import {messages} from './messages';
import type {LibraryWorks} from '../../components/works/useLibraryWorks';

interface LibraryPlaceholderProps {
  works: LibraryWorks;
  isWholeLibrary: boolean;
  hasFilter: boolean;
  hasSearch: boolean;
  onClear: () => void;
}

/** A list does not stretch its empty component, so this share of the display's height centers it. */
const HEIGHT_FRACTION = 0.66;

/** Takes the place of the grid while there are no works to show. */
export function LibraryPlaceholder({
  works,
  isWholeLibrary,
  hasFilter,
  hasSearch,
  onClear,
}: LibraryPlaceholderProps): ReactElement {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const minHeight = useSafeAreaFrame().height * HEIGHT_FRACTION;

  if (works.state === 'loading') {
    return (
      <View style={styles.columns}>
        <Skeleton heights={[130, 220, 170]} style={styles.column} />
        <Skeleton heights={[210, 120, 190]} style={styles.column} />
      </View>
    );
  }
  if (works.state === 'error') {
    return <ErrorState onRetry={works.reloadWorks} />;
  }
  if (hasFilter) {
    return (
      <NoMatches
        description={formatMessage(messages.noFilterMatchesDescription)}
        clearLabel={formatMessage(messages.clearFilters)}
        onClear={onClear}
      />
    );
  }
  if (hasSearch) {
    return (
      <NoMatches
        description={formatMessage(messages.noMatchesDescription)}
        onClear={onClear}
      />
    );
  }
  return (
    <View style={{minHeight}}>
      {isWholeLibrary ? (
        <EmptyLibrary />
      ) : (
        <EmptyState
          title={formatMessage(messages.emptyCollectionTitle)}
          description={formatMessage(messages.emptyCollectionDescription)}>
          <Button
            label={formatMessage(messages.openLibrary)}
            onPress={() => openScreen('Library')}
          />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: spacing.lg},
  column: {flex: 1},
});
