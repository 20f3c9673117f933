import {useIntl} from 'react-intl';
import type {CaptureTarget} from '../../catalog/captures/pendingCaptures';
import {useNavigation} from '../../navigation/useNavigation';
import {useToasts} from '../toasts/useToasts';
import {messages} from './messages';

/** `savedWorkIds` has one entry per saved photo. */
type FinishSaving = (
  savedWorkIds: string[],
  target: CaptureTarget,
) => Promise<void>;

/** Returns a function that leaves the screen: to the form for new works, and otherwise back to its opener. */
export function useFinishSaving(): FinishSaving {
  const {formatMessage} = useIntl();
  const {closeScreen, replaceScreen} = useNavigation();
  const {showToast} = useToasts();

  return (savedWorkIds, target) => {
    // A photo for a work that has since been deleted also becomes a new work.
    const workIds = savedWorkIds.filter(
      workId => target.kind === 'newWork' || workId !== target.workId,
    );
    if (workIds.length > 1) {
      return replaceScreen('SharedFields', {workIds, isNew: true});
    }
    if (workIds.length === 1) {
      return replaceScreen('WorkForm', {workId: workIds[0], isNew: true});
    }
    if (savedWorkIds.length > 0) {
      showToast({
        tone: 'success',
        message: formatMessage(messages.addedToWork, {
          count: savedWorkIds.length,
        }),
      });
    }
    return closeScreen();
  };
}
