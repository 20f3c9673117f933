import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {TextButton} from '../../components/TextButton';
import {commonMessages} from '../../i18n/commonMessages';
import type {RouteParams} from '../../navigation/routes';
import {useBackButton} from '../../navigation/useBackButton';
import {useIsScreenVisible} from '../../navigation/useIsScreenVisible';
import {useNavigation} from '../../navigation/useNavigation';
import {useListPendingCapturesQuery} from '../../store/pendingCaptures';
import {CaptureGrid} from './CaptureGrid';
import {GridSkeleton} from './GridSkeleton';
import {messages} from './messages';
import {useBatchActions} from './useBatchActions';

export function BatchReview({
  batchId,
  savedWorkIds = [],
}: RouteParams['BatchReview']): ReactElement {
  const {formatMessage} = useIntl();
  const {closeScreen, replaceScreen} = useNavigation();
  const isScreenVisible = useIsScreenVisible();
  const {
    data: captures = [],
    isLoading,
    isError,
    refetch,
  } = useListPendingCapturesQuery({batchId});
  const {isSaving, hasSavedWorks, saveBatch, discardCapture, requestExit} =
    useBatchActions(captures, savedWorkIds);
  const hasCaptures = captures.length > 0;
  useBackButton(requestExit, hasCaptures);

  function renderPlaceholder(): ReactElement {
    if (isError) {
      return <ErrorState onRetry={refetch} />;
    }
    if (isLoading || isSaving) {
      return <GridSkeleton />;
    }
    return (
      <EmptyState
        title={formatMessage(messages.emptyTitle)}
        description={formatMessage(messages.emptyDescription)}>
        <Button
          label={formatMessage(commonMessages.done)}
          onPress={closeScreen}
        />
      </EmptyState>
    );
  }

  const header = (
    <Header
      leading={
        <TextButton
          label={formatMessage(commonMessages.cancel)}
          color="text"
          onPress={hasCaptures ? requestExit : closeScreen}
        />
      }
      title={formatMessage(messages.title)}
      trailing={
        captures[0]?.source === 'camera' &&
        !hasSavedWorks && (
          <IconButton
            icon="camera"
            edge="end"
            accessibilityLabel={formatMessage(messages.captureMore)}
            onPress={() =>
              replaceScreen('Capture', {target: captures[0].target, batchId})
            }
          />
        )
      }
    />
  );
  if (!hasCaptures) {
    return <Screen header={header}>{renderPlaceholder()}</Screen>;
  }
  return (
    <Screen
      layout="fixed"
      header={header}
      footer={
        <Button
          label={formatMessage(messages.saveAll, {count: captures.length})}
          isDisabled={isSaving}
          onPress={saveBatch}
        />
      }>
      <CaptureGrid
        captures={captures}
        isPaused={isSaving || !isScreenVisible}
        onDiscard={discardCapture}
      />
    </Screen>
  );
}
