import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';
import {describeArchiveError} from '../../components/archive/describeArchiveError';
import {Button} from '../../components/Button';
import {RestoreResult} from '../../components/restore/RestoreResult';
import {Screen} from '../../components/Screen';
import {useShowSheet} from '../../components/sheets/SheetHost';
import {EmptyState} from '../../components/states/EmptyState';
import {TaskProgressBar} from '../../components/TaskProgressBar';
import {TextButton} from '../../components/TextButton';
import {useAbortableTask} from '../../helpers/useAbortableTask';
import {useActiveTheme} from '../../helpers/useActiveTheme';
import {useServices} from '../../helpers/useServices';
import {commonMessages} from '../../i18n/commonMessages';
import {describeError} from '../../i18n/describeError';
import {TaskCancelledError, type TaskProgress} from '../../services/task';
import {useRestoreArchiveMutation} from '../../store/archive';
import type {RestoreSummary} from '../../studio/archive/restoreLibrary';
import {messages} from './messages';
import {SummaryDialog} from './SummaryDialog';

type RestoreStep =
  | {name: 'idle' | 'restoring'}
  | {name: 'checking'; progress: TaskProgress}
  | {name: 'failed'; error: unknown};

export function RestoreArchive(): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {archiver} = useServices();
  const {colors} = useActiveTheme();
  const showSheet = useShowSheet();
  const [restoreArchive] = useRestoreArchiveMutation();
  const [step, setStep] = useState<RestoreStep>({name: 'idle'});
  const [isRestored, setIsRestored] = useState(false);
  const {createSignal, abortTask} = useAbortableTask();

  async function confirmRestore(summary: RestoreSummary): Promise<boolean> {
    setStep({name: 'idle'});
    const isConfirmed = await showSheet<boolean>(closeSheet => (
      <SummaryDialog summary={summary} onClose={closeSheet} />
    ));
    if (isConfirmed) {
      setStep({name: 'restoring'});
    }
    return isConfirmed ?? false;
  }

  async function restoreFromFile(): Promise<void> {
    const signal = createSignal();
    const onProgress = (progress: TaskProgress): void =>
      setStep({name: 'checking', progress});
    try {
      onProgress({completedCount: 0, totalCount: 1});
      const archiveUri = await archiver.pickArchive();
      if (archiveUri !== null) {
        const request = {archiveUri, confirmRestore, signal, onProgress};
        setIsRestored(await restoreArchive(request).unwrap());
      }
      setStep({name: 'idle'});
    } catch (error) {
      setStep(
        error instanceof TaskCancelledError
          ? {name: 'idle'}
          : {name: 'failed', error},
      );
    }
  }

  function renderStep(): ReactElement {
    switch (step.name) {
      case 'idle':
        return (
          <EmptyState
            title={formatMessage(messages.title)}
            description={formatMessage(messages.description)}>
            <Button
              icon="archive"
              label={formatMessage(messages.chooseFile)}
              onPress={restoreFromFile}
            />
          </EmptyState>
        );
      case 'checking':
        return (
          <EmptyState
            title={formatMessage(messages.checking)}
            description={formatMessage(messages.checkingDescription)}>
            <TaskProgressBar
              accessibilityLabel={formatMessage(messages.checking)}
              progress={step.progress}
            />
            <TextButton
              label={formatMessage(commonMessages.cancel)}
              onPress={abortTask}
            />
          </EmptyState>
        );
      case 'restoring':
        return (
          <EmptyState
            title={formatMessage(messages.restoring)}
            description={formatMessage(messages.restoringDescription)}>
            <ActivityIndicator color={colors.accent} />
          </EmptyState>
        );
      case 'failed':
        return (
          <EmptyState
            title={formatMessage(messages.failedTitle)}
            description={describeError(
              intl,
              step.error,
              describeArchiveError(intl, step.error),
            )}>
            <Button
              label={formatMessage(messages.chooseAnotherFile)}
              onPress={restoreFromFile}
            />
          </EmptyState>
        );
    }
  }

  return isRestored ? <RestoreResult /> : <Screen>{renderStep()}</Screen>;
}
