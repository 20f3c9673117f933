import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {SheetTitle} from '../../components/sheets/SheetTitle';
import {ErrorState} from '../../components/states/ErrorState';
import {Skeleton} from '../../components/states/Skeleton';
import {useToasts} from '../../components/toasts/useToasts';
import {spacing} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import type {RouteParams} from '../../navigation/routes';
import {useNavigation} from '../../navigation/useNavigation';
import {useResolveConflictMutation} from '../../store/sync';
import {useFindWorkDetailsQuery} from '../../store/works';
import type {ConflictResolution} from '../../sync/review/resolveConflict';
import {Differences} from './Differences';
import {messages} from './messages';

/** Presents a work's conflict copies one at a time. */
export function ConflictReview({
  workId,
}: RouteParams['ConflictReview']): ReactElement {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const {showError} = useToasts();
  const {
    data: details,
    isLoading,
    isFetching,
    isError,
    refetch,
  } = useFindWorkDetailsQuery(workId);
  const [resolveConflict, {isLoading: isResolving}] =
    useResolveConflictMutation();
  const [copy, ...otherCopies] = details?.conflictCopies ?? [];

  async function applyChoice(
    choice: ConflictResolution['choice'],
  ): Promise<void> {
    const {error} = await resolveConflict({conflictId: copy.id, choice});
    if (error) {
      showError(error);
    } else if (otherCopies.length === 0) {
      await closeScreen();
    }
  }

  if (isLoading) {
    return <Skeleton heights={[72, 120, 52]} />;
  }
  if (isError) {
    return <ErrorState onRetry={refetch} />;
  }
  if (!details || !copy?.conflictingWork) {
    return (
      <>
        <SheetTitle
          title={formatMessage(messages.resolvedTitle)}
          description={formatMessage(messages.resolvedDescription)}
        />
        <Button
          label={formatMessage(commonMessages.done)}
          onPress={closeScreen}
        />
      </>
    );
  }
  return (
    <>
      <SheetTitle
        title={formatMessage(messages.title)}
        description={formatMessage(messages.description, {
          time: new Date(copy.createdAt),
        })}
      />
      <Differences
        details={details}
        copyImage={copy}
        copyWork={copy.conflictingWork}
      />
      <View style={styles.buttons}>
        {(['keepCurrent', 'useCopy'] as const).map(choice => (
          <Button
            key={choice}
            label={formatMessage(messages[choice])}
            variant={choice === 'keepCurrent' ? 'primary' : 'secondary'}
            isDisabled={isResolving || isFetching}
            onPress={() => applyChoice(choice)}
            style={styles.button}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, maxWidth: '100%'},
});
