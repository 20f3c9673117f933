import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {formatDocumentTitle} from '../../components/documents/describeDocument';
import {messages as documentMessages} from '../../components/documents/messages';
import {useDocumentActions} from '../../components/documents/useDocumentActions';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ErrorState} from '../../components/states/ErrorState';
import {Skeleton} from '../../components/states/Skeleton';
import {Text} from '../../components/Text';
import {commonMessages} from '../../i18n/commonMessages';
import {describeError} from '../../i18n/describeError';
import type {RouteParams} from '../../navigation/routes';
import {useNavigation} from '../../navigation/useNavigation';
import {
  useGetDocumentQuery,
  useGetDocumentUriQuery,
} from '../../store/documents';
import {DocumentPages} from './DocumentPages';
import {messages} from './messages';

export function DocumentViewer({
  documentId,
}: RouteParams['DocumentViewer']): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {closeScreen} = useNavigation();
  const {shareDocument, deleteDocument} = useDocumentActions();
  const {data: savedDocument, refetch: reloadDocument} =
    useGetDocumentQuery(documentId);
  const {
    data: uri,
    error,
    isFetching,
    refetch: reloadUri,
  } = useGetDocumentUriQuery(documentId);
  const [isDamaged, setIsDamaged] = useState(false);

  function retryLoading(): void {
    setIsDamaged(false);
    reloadDocument();
    reloadUri();
  }

  function describeFailure(): string {
    return isDamaged
      ? formatMessage(messages.damaged)
      : describeError(
          intl,
          error,
          formatMessage(commonMessages.loadFailedDescription),
        );
  }

  const header = (
    <Header
      title={savedDocument && formatDocumentTitle(intl, savedDocument)}
      trailing={
        savedDocument && (
          <IconButton
            icon="trash"
            edge="end"
            accessibilityLabel={formatMessage(commonMessages.delete)}
            onPress={async () =>
              (await deleteDocument(savedDocument)) && closeScreen()
            }
          />
        )
      }
    />
  );

  if (isDamaged || (error && !isFetching)) {
    return (
      <Screen header={header}>
        <ErrorState
          title={formatMessage(messages.failedTitle)}
          description={describeFailure()}
          onRetry={retryLoading}
        />
      </Screen>
    );
  }
  if (!savedDocument || !uri) {
    return (
      <Screen header={header}>
        <Skeleton heights={[480]} />
      </Screen>
    );
  }
  const hasLabels =
    savedDocument.kind === 'labels' || savedDocument.kind === 'passport';
  return (
    <Screen
      layout="fixed"
      header={header}
      footer={
        <>
          {hasLabels && (
            <Text variant="caption" color="textSecondary" align="center">
              {formatMessage(messages.printHint)}
            </Text>
          )}
          <Button
            icon="share"
            label={formatMessage(documentMessages.share)}
            onPress={() => shareDocument(savedDocument)}
          />
        </>
      }>
      <DocumentPages uri={uri} onError={() => setIsDamaged(true)} />
    </Screen>
  );
}
