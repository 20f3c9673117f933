import type {TaskControl} from '../../services/task';
import {ProgressDialog} from './ProgressDialog';
import {useShowSheet} from './SheetHost';

type RunWithProgress = <Result>(
  title: string,
  runTask: (control: TaskControl) => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs a long task behind a sheet with its progress and a Cancel button. */
export function useRunWithProgress(): RunWithProgress {
  const showSheet = useShowSheet();
  return (title, runTask) =>
    new Promise((resolve, reject) => {
      showSheet(
        closeSheet => (
          <ProgressDialog
            title={title}
            onStart={control =>
              runTask(control).finally(closeSheet).then(resolve, reject)
            }
          />
        ),
        {isDismissible: false},
      );
    });
}
