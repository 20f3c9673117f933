import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {matchesSearch} from '../../catalog/normalizeText';
import type {Collection} from '../../catalog/types';
import {commonMessages} from '../../i18n/commonMessages';
import {useListCollectionNamesQuery} from '../../store/collections';
import {SearchField} from '../SearchField';
import {OptionList, type DialogOption} from '../sheets/OptionsDialog';
import {SheetTitle} from '../sheets/SheetTitle';
import {ErrorState} from '../states/ErrorState';
import {Skeleton} from '../states/Skeleton';
import {Text} from '../Text';
import {messages} from './messages';

interface CollectionDialogProps<Value> {
  title: string;
  /** Shown when the library has no collection. */
  emptyDescription?: string;
  /** Listed above the collections. */
  leadingOptions?: DialogOption<Value>[];
  /** A collection's ID or a leading option's value. Makes the options radio buttons. */
  selectedValue?: string;
  onClose: (choice: Collection | NoInfer<Value>) => void;
}

const MAX_COUNT_WITHOUT_SEARCH = 8;
/** A sheet measures all its content, so it cannot virtualize a list. */
const MAX_ROW_COUNT = 40;

/** Asks for one collection. */
export function CollectionDialog<const Value extends string = never>({
  title,
  emptyDescription,
  leadingOptions = [],
  selectedValue,
  onClose,
}: CollectionDialogProps<Value>): ReactElement {
  const {formatMessage} = useIntl();
  const {data: collections, isError, refetch} = useListCollectionNamesQuery();
  const [search, setSearch] = useState('');

  if (isError) {
    return <ErrorState onRetry={refetch} />;
  }
  if (!collections) {
    return (
      <>
        <SheetTitle title={title} />
        <Skeleton heights={[156]} />
      </>
    );
  }

  const isMenu = selectedValue === undefined;
  const matches = collections.filter(({name}) => matchesSearch(name, search));
  const hiddenCount = matches.length - MAX_ROW_COUNT;
  const options: DialogOption<Collection | Value>[] = [
    ...leadingOptions,
    ...matches.slice(0, MAX_ROW_COUNT).map(collection => ({
      value: collection,
      label: collection.name,
      icon: isMenu ? ('stack' as const) : undefined,
    })),
  ];
  const selectedChoice =
    collections.find(({id}) => id === selectedValue) ??
    leadingOptions.find(({value}) => value === selectedValue)?.value;
  return (
    <>
      <SheetTitle
        title={title}
        description={collections.length === 0 ? emptyDescription : undefined}
      />
      {collections.length > MAX_COUNT_WITHOUT_SEARCH && (
        <SearchField
          placeholder={formatMessage(messages.search)}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <OptionList
        options={options}
        selectedValue={selectedChoice}
        onClose={onClose}
      />
      {hiddenCount > 0 && (
        <Text color="textSecondary" align="center">
          {formatMessage(messages.hiddenCount, {count: hiddenCount})}
        </Text>
      )}
      {search !== '' && matches.length === 0 && (
        <Text color="textSecondary" align="center">
          {formatMessage(commonMessages.noMatches)}
        </Text>
      )}
    </>
  );
}
