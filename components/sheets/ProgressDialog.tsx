import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';
import {useActiveTheme} from '../../helpers/useActiveTheme';
import {commonMessages} from '../../i18n/commonMessages';
import type {TaskControl, TaskProgress} from '../../services/task';
import {Button} from '../Button';
import {TaskProgressBar} from '../TaskProgressBar';
import {SheetTitle} from './SheetTitle';

interface ProgressDialogProps {
  title: string;
  /** Called once, when the dialog appears. */
  onStart: (control: TaskControl) => void;
}

export function ProgressDialog({
  title,
  onStart,
}: ProgressDialogProps): ReactElement {
  const {formatMessage} = useIntl();
  const {colors} = useActiveTheme();
  const [abortController] = useState(() => new AbortController());
  const [progress, setProgress] = useState<TaskProgress>({
    completedCount: 0,
    totalCount: 1,
  });
  const [isCancelling, setIsCancelling] = useState(false);

  const startTask = useEffectEvent(() =>
    onStart({signal: abortController.signal, onProgress: setProgress}),
  );
  useEffect(() => {
    startTask();
  }, []);

  function cancelTask(): void {
    setIsCancelling(true);
    abortController.abort();
  }

  const hasSteps = progress.totalCount > 1;
  return (
    <>
      <SheetTitle
        title={title}
        description={
          hasSteps
            ? formatMessage(commonMessages.progress, {...progress})
            : undefined
        }
      />
      {hasSteps ? (
        <TaskProgressBar accessibilityLabel={title} progress={progress} />
      ) : (
        <ActivityIndicator aria-label={title} color={colors.accent} />
      )}
      <Button
        label={formatMessage(commonMessages.cancel)}
        variant="secondary"
        isBusy={isCancelling}
        onPress={cancelTask}
      />
    </>
  );
}
