import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {ErrorState} from '../../components/states/ErrorState';
import {NoMatches} from '../../components/states/NoMatches';
import {Skeleton} from '../../components/states/Skeleton';
import type {LibraryWorks} from '../../components/works/useLibraryWorks';
import {spacing} from '../../helpers/theme';
import {messages} from './messages';
import {useColumnCount} from './useColumnCount';
import type {LibraryQuery} from './useLibraryQuery';

interface LibraryPlaceholderProps {
  works: LibraryWorks;
  libraryQuery: LibraryQuery;
  /** Shown when there are no works even without a search or filter. */
  children: ReactNode;
}

/** A list does not stretch its empty component, so this share of the display's height centers it. */
const HEIGHT_FRACTION = 0.66;

/** Takes the place of the grid while there are no works to show. */
export function LibraryPlaceholder({
  works,
  libraryQuery: {hasFilter, hasSearch, clearFilters},
  children,
}: LibraryPlaceholderProps): ReactElement {
  const {formatMessage} = useIntl();
  const columnCount = useColumnCount();
  const minHeight = useSafeAreaFrame().height * HEIGHT_FRACTION;

  if (works.state === 'loading') {
    return (
      <View style={styles.columns}>
        {Array.from({length: columnCount}, (_, index) => (
          <Skeleton
            key={index}
            heights={index % 2 === 0 ? [130, 220, 170] : [210, 120, 190]}
            style={styles.column}
          />
        ))}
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
        onClear={clearFilters}
      />
    );
  }
  if (hasSearch) {
    return (
      <NoMatches
        description={formatMessage(messages.noMatchesDescription)}
        onClear={clearFilters}
      />
    );
  }
  return <View style={{minHeight}}>{children}</View>;
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: spacing.lg},
  column: {flex: 1},
});
