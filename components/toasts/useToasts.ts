import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {AccessibilityInfo, Keyboard} from 'react-native';
import {describeError} from '../../i18n/describeError';
import {TaskCancelledError} from '../../services/task';
import {useStoreDispatch} from '../../store/hooks';
import {setToast, type Toast} from '../../store/toast';

interface Toasts {
  showToast(toast: Toast): void;
  /** Names the cause if the error's type is known, and shows `fallbackMessage` otherwise. A cancelled task shows nothing. */
  showError(error: unknown, fallbackMessage?: string): void;
}

export function useToasts(): Toasts {
  const intl = useIntl();
  const dispatch = useStoreDispatch();
  return useMemo(() => {
    function showToast(toast: Toast): void {
      // The keyboard would cover the toast.
      Keyboard.dismiss();
      AccessibilityInfo.announceForAccessibility(toast.message);
      dispatch(setToast(toast));
    }

    function showError(error: unknown, fallbackMessage?: string): void {
      if (!(error instanceof TaskCancelledError)) {
        showToast({
          tone: 'error',
          message: describeError(intl, error, fallbackMessage),
        });
      }
    }

    return {showToast, showError};
  }, [dispatch, intl]);
}
