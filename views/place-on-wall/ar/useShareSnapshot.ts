import {useState, type RefObject} from 'react';
import {useIntl} from 'react-intl';
import {useToasts} from '../../../components/toasts/useToasts';
import {useServices} from '../../../helpers/useServices';
import type {ArSession} from '../../../services/AugmentedReality';
import {useExportSnapshotMutation} from '../../../store/wall';
import {messages} from '../messages';

export function useShareSnapshot(
  sessionRef: RefObject<ArSession | null>,
  title: string,
): {isSharing: boolean; shareSnapshot: () => Promise<void>} {
  const {formatMessage} = useIntl();
  const {shareSheet} = useServices();
  const {showError} = useToasts();
  const [exportSnapshot] = useExportSnapshotMutation();
  const [isSharing, setIsSharing] = useState(false);

  async function shareSnapshot(): Promise<void> {
    if (!sessionRef.current) {
      return;
    }
    setIsSharing(true);
    try {
      const paths = await exportSnapshot({
        uri: await sessionRef.current.takeSnapshot(),
        baseName: formatMessage(messages.workOnWall, {title}),
      }).unwrap();
      await shareSheet.shareFiles(paths);
    } catch (error) {
      showError(error, formatMessage(messages.shareFailed));
    } finally {
      setIsSharing(false);
    }
  }

  return {isSharing, shareSnapshot};
}
