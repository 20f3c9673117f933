import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {matchesSearch} from '../../catalog/normalizeText';
import {Button} from '../../components/Button';
import {formatDocumentName} from '../../components/documents/describeDocument';
import {SavedDocumentRow} from '../../components/documents/SavedDocumentRow';
import {Divider} from '../../components/lists/Divider';
import {ScreenList} from '../../components/lists/ScreenList';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import {SearchField} from '../../components/SearchField';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {NoMatches} from '../../components/states/NoMatches';
import {Skeleton} from '../../components/states/Skeleton';
import {useNavigation} from '../../navigation/useNavigation';
import {useListDocumentsQuery} from '../../store/documents';
import {messages} from './messages';

export function SavedDocuments(): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {closeScreen} = useNavigation();
  const {
    data: documents = [],
    isLoading,
    isError,
    refetch,
  } = useListDocumentsQuery({});
  const [search, setSearch] = useState('');
  const hasDocuments = documents.length > 0;
  const matchingDocuments = documents.filter(savedDocument =>
    matchesSearch(
      `${savedDocument.title} ${formatDocumentName(intl, savedDocument)}`,
      search,
    ),
  );

  function renderPlaceholder(): ReactElement {
    if (isError) {
      return <ErrorState onRetry={refetch} />;
    }
    if (isLoading) {
      return <Skeleton heights={[56, 56, 56]} />;
    }
    if (hasDocuments) {
      return (
        <NoMatches
          description={formatMessage(messages.noMatches)}
          onClear={() => setSearch('')}
        />
      );
    }
    return (
      <EmptyState
        title={formatMessage(messages.emptyTitle)}
        description={formatMessage(messages.emptyDescription)}>
        <Button label={formatMessage(messages.create)} onPress={closeScreen} />
      </EmptyState>
    );
  }

  return (
    <Screen layout="list">
      <ScreenList
        data={isError ? [] : matchingDocuments}
        renderItem={({item}) => <SavedDocumentRow savedDocument={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <>
            <ScreenTitle
              title={formatMessage(messages.title)}
              description={
                hasDocuments ? formatMessage(messages.description) : undefined
              }
            />
            {hasDocuments && (
              <SearchField
                placeholder={formatMessage(messages.search)}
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
