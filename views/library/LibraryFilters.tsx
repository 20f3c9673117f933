import {skipToken} from '@reduxjs/toolkit/query/react';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {WorkQuery, WorkSort} from '../../catalog/library/listWorks';
import {
  WORK_STATUSES,
  type Collection,
  type WorkStatus,
} from '../../catalog/types';
import {Chip} from '../../components/Chip';
import {CollectionDialog} from '../../components/collections/CollectionDialog';
import {Icon} from '../../components/Icon';
import {SearchField} from '../../components/SearchField';
import {useShowSheet} from '../../components/sheets/SheetHost';
import {useDialogs} from '../../components/sheets/useDialogs';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {spacing} from '../../helpers/theme';
import {statusMessages} from '../../i18n/workMessages';
import {useFindCollectionQuery} from '../../store/collections';
import {messages, sortMessages} from './messages';

interface LibraryFiltersProps {
  query: Required<WorkQuery>;
  hasCollectionFilter: boolean;
  onChange: (changes: Partial<WorkQuery>) => void;
}

const SORT_ORDERS: WorkSort[] = ['updated', 'title', 'year'];

export function LibraryFilters({
  query,
  hasCollectionFilter,
  onChange,
}: LibraryFiltersProps): ReactElement {
  const {formatMessage} = useIntl();
  const {chooseOption} = useDialogs();
  const showSheet = useShowSheet();
  const {currentData: collection} = useFindCollectionQuery(
    query.collectionId ?? skipToken,
  );
  const sortLabel = formatMessage(sortMessages[query.sort]);

  async function chooseCollection(): Promise<void> {
    const choice = await showSheet<Collection | 'all'>(closeSheet => (
      <CollectionDialog
        title={formatMessage(messages.collection)}
        emptyDescription={formatMessage(messages.noCollections)}
        leadingOptions={[
          {value: 'all', label: formatMessage(messages.allCollections)},
        ]}
        selectedValue={query.collectionId ?? 'all'}
        onClose={closeSheet}
      />
    ));
    if (choice) {
      onChange({collectionId: choice === 'all' ? null : choice.id});
    }
  }

  async function chooseStatus(): Promise<void> {
    const status = await chooseOption<WorkStatus | null>({
      title: formatMessage(messages.status),
      selectedValue: query.status,
      options: [
        {value: null, label: formatMessage(messages.anyStatus)},
        ...WORK_STATUSES.map(value => ({
          value,
          label: formatMessage(statusMessages[value]),
        })),
      ],
    });
    if (status !== undefined) {
      onChange({status});
    }
  }

  async function chooseSort(): Promise<void> {
    const sort = await chooseOption({
      title: formatMessage(messages.sortBy),
      selectedValue: query.sort,
      options: SORT_ORDERS.map(value => ({
        value,
        label: formatMessage(sortMessages[value]),
      })),
    });
    if (sort !== undefined) {
      onChange({sort});
    }
  }

  return (
    <View style={styles.filters}>
      <SearchField
        placeholder={formatMessage(messages.search)}
        value={query.search}
        onChangeText={search => onChange({search})}
      />
      <View style={styles.chips}>
        {hasCollectionFilter && (
          <Chip
            label={collection?.name ?? formatMessage(messages.allCollections)}
            isSelected={query.collectionId !== null}
            trailingIcon="down"
            onPress={chooseCollection}
          />
        )}
        <Chip
          label={formatMessage(
            query.status ? statusMessages[query.status] : messages.status,
          )}
          isSelected={query.status !== null}
          trailingIcon="down"
          onPress={chooseStatus}
        />
        <Touchable
          aria-label={formatMessage(messages.sortedBy, {order: sortLabel})}
          onPress={chooseSort}
          style={styles.sortButton}>
          <Icon name="sort" size={16} />
          <Text variant="label">{sortLabel}</Text>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {gap: spacing.sm},
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  sortButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginStart: 'auto',
  },
});
