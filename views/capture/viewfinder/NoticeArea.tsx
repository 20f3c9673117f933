import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {useStoreSelector} from '../../../store/hooks';
import {selectAllSettings} from '../../../store/settings';
import {useIsStorageLowQuery} from '../../../store/storage';
import {messages} from '../messages';
import type {Batch} from '../useBatch';
import type {Eyedropper} from '../useEyedropper';
import {useGuidanceValue} from '../useGuidance';
import {NoticeCard} from './NoticeCard';
import {TipCard} from './TipCard';

const EYEDROPPER_NOTICES = {
  aiming: {
    title: messages.eyedropperTitle,
    description: messages.eyedropperDescription,
  },
  tooDark: {
    title: messages.sampleRejectedTitle,
    description: messages.sampleTooDark,
  },
  clipped: {
    title: messages.sampleRejectedTitle,
    description: messages.sampleClipped,
  },
  notNeutral: {
    title: messages.sampleRejectedTitle,
    description: messages.sampleNotNeutral,
  },
  lost: {
    title: messages.whiteBalanceLostTitle,
    description: messages.whiteBalanceLostDescription,
  },
};

const LOW_STORAGE_WARNING = {
  title: messages.lowStorageTitle,
  description: messages.lowStorageDescription,
};
const NO_SENSORS_WARNING = {
  title: messages.noSensorsTitle,
  description: messages.noSensorsDescription,
};

interface NoticeAreaProps {
  batch: Batch;
  eyedropper: Eyedropper;
  canZoomIn: boolean;
  /** Why the latest photo was not saved. */
  failureDescription: string | null;
  onDismissFailure: () => void;
}

/** Shows the most urgent of: a failed photo, the eyedropper's prompt, a blurred photo, a device warning, and a tip. */
export function NoticeArea({
  batch,
  eyedropper,
  canZoomIn,
  failureDescription,
  onDismissFailure,
}: NoticeAreaProps): ReactNode {
  const {formatMessage} = useIntl();
  const {tipsEnabled} = useStoreSelector(selectAllSettings);
  const {data: isStorageLow} = useIsStorageLowQuery();
  const hasMotionSensors = useGuidanceValue(state => state.hasMotionSensors);
  const [dismissedWarnings, setDismissedWarnings] = useState<object[]>([]);
  const [keptCaptureId, setKeptCaptureId] = useState<string | null>(null);
  const dismissLabel = formatMessage(messages.dismissNotice);

  if (failureDescription !== null) {
    return (
      <NoticeCard
        icon="warning"
        iconColor="danger"
        title={formatMessage(messages.captureFailedTitle)}
        description={failureDescription}
        dismissLabel={dismissLabel}
        onDismiss={onDismissFailure}
      />
    );
  }

  if (eyedropper.status !== 'off') {
    const {title, description} = EYEDROPPER_NOTICES[eyedropper.status];
    return (
      <NoticeCard
        icon="dropper"
        iconColor={eyedropper.status === 'aiming' ? 'text' : 'warning'}
        title={formatMessage(title)}
        description={formatMessage(description)}
        dismissLabel={dismissLabel}
        onDismiss={() => eyedropper.setActive(false)}
      />
    );
  }

  const {latestCapture} = batch;
  if (
    !batch.isStoring &&
    latestCapture?.analysis.isBlurred &&
    latestCapture.id !== keptCaptureId
  ) {
    return (
      <NoticeCard
        icon="warning"
        title={formatMessage(messages.blurredInBatch)}
        description={formatMessage(messages.blurredInBatchDescription)}
        action={{
          label: formatMessage(messages.retake),
          onPress: () => batch.retakePhoto(latestCapture),
        }}
        dismissLabel={dismissLabel}
        onDismiss={() => setKeptCaptureId(latestCapture.id)}
      />
    );
  }

  const warning = [
    isStorageLow && LOW_STORAGE_WARNING,
    !hasMotionSensors && NO_SENSORS_WARNING,
  ].find(candidate => candidate && !dismissedWarnings.includes(candidate));
  if (warning) {
    return (
      <NoticeCard
        icon="warning"
        title={formatMessage(warning.title)}
        description={formatMessage(warning.description)}
        dismissLabel={dismissLabel}
        onDismiss={() => setDismissedWarnings([...dismissedWarnings, warning])}
      />
    );
  }

  return tipsEnabled && <TipCard canZoomIn={canZoomIn} />;
}
