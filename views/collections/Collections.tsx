import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {filterCollections} from '../../catalog/collections/collections';
import {Button} from '../../components/Button';
import {messages as collectionMessages} from '../../components/collections/messages';
import {usePromptNewCollection} from '../../components/collections/usePromptNewCollection';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {ScreenList} from '../../components/lists/ScreenList';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import {SearchField} from '../../components/SearchField';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {NoMatches} from '../../components/states/NoMatches';
import {Skeleton} from '../../components/states/Skeleton';
import {useListCollectionsQuery} from '../../store/collections';
import {CollectionCard} from './CollectionCard';
import {messages} from './messages';

export function Collections(): ReactElement {
  const {formatMessage} = useIntl();
  const {data: collections, isError, refetch} = useListCollectionsQuery();
  const promptNewCollection = usePromptNewCollection();
  const [search, setSearch] = useState('');
  const newCollectionLabel = formatMessage(collectionMessages.newCollection);
  const hasNoCollections = collections?.length === 0;

  async function addCollection(): Promise<void> {
    if (await promptNewCollection()) {
      setSearch('');
    }
  }

  function renderPlaceholder(): ReactElement {
    if (isError) {
      return <ErrorState onRetry={refetch} />;
    }
    if (!collections) {
      return <Skeleton heights={[156, 156, 156]} />;
    }
    if (hasNoCollections) {
      return (
        <EmptyState
          title={formatMessage(messages.emptyTitle)}
          description={formatMessage(messages.emptyDescription)}>
          <Button
            icon="plus"
            label={newCollectionLabel}
            onPress={addCollection}
          />
        </EmptyState>
      );
    }
    return (
      <NoMatches
        description={formatMessage(messages.noMatchesDescription)}
        onClear={() => setSearch('')}
      />
    );
  }

  return (
    <Screen
      layout="list"
      header={
        <Header
          trailing={
            <IconButton
              icon="plus"
              edge="end"
              accessibilityLabel={newCollectionLabel}
              onPress={addCollection}
            />
          }
        />
      }>
      <ScreenList
        data={filterCollections(collections ?? [], search)}
        renderItem={({item}) => <CollectionCard collection={item} />}
        ListHeaderComponent={
          <>
            <ScreenTitle title={formatMessage(messages.title)} />
            {!hasNoCollections && (
              <SearchField
                placeholder={formatMessage(collectionMessages.search)}
                value={search}
                onChangeText={setSearch}
              />
            )}
          </>
        }
        ListEmptyComponent={renderPlaceholder()}
      />
    </Screen>
  );
}
