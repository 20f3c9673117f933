import type {ReactNode} from 'react';
import {useIntl, type MessageDescriptor} from 'react-intl';
import type {IconName} from '../../../components/iconPaths';
import type {Framing} from '../../../guidance/framing';
import {selectTip, type TipKind} from '../../../guidance/tips';
import {useServices} from '../../../helpers/useServices';
import {dismissTip, selectTipDismissals} from '../../../store/captureSession';
import {useStoreDispatch, useStoreSelector} from '../../../store/hooks';
import {messages} from '../messages';
import {useGuidanceValue} from '../useGuidance';
import {NoticeCard} from './NoticeCard';

interface TipContent {
  icon: IconName;
  title: MessageDescriptor;
  description: MessageDescriptor;
}

const TIP_CONTENTS: Record<Exclude<TipKind, 'edges'>, TipContent> = {
  motion: {
    icon: 'phone',
    title: messages.motionTitle,
    description: messages.motionDescription,
  },
  glare: {
    icon: 'sun',
    title: messages.glareTitle,
    description: messages.glareDescription,
  },
  lowLight: {
    icon: 'sun',
    title: messages.lowLightTitle,
    description: messages.lowLightDescription,
  },
};

function getEdgesContent(framing: Framing, canZoomIn: boolean): TipContent {
  if (framing === 'cutOff') {
    return {
      icon: 'corners',
      title: messages.stepBackTitle,
      description: messages.stepBackDescription,
    };
  }
  // A phone cannot focus from close enough to fill the frame with a card or a stamp.
  const description =
    framing === 'small' && canZoomIn
      ? messages.zoomDescription
      : messages.moveCloserDescription;
  return {icon: 'corners', title: messages.moveCloserTitle, description};
}

export function TipCard({canZoomIn}: {canZoomIn: boolean}): ReactNode {
  const {formatMessage} = useIntl();
  const {clock} = useServices();
  const dispatch = useStoreDispatch();
  const dismissals = useStoreSelector(selectTipDismissals);
  const kind = useGuidanceValue(state =>
    selectTip(state.tipOnsets, dismissals, state.frameTimeMs),
  );
  const framing = useGuidanceValue(state => state.framing);
  if (!kind) {
    return null;
  }
  const {icon, title, description} =
    kind === 'edges' ? getEdgesContent(framing, canZoomIn) : TIP_CONTENTS[kind];
  return (
    <NoticeCard
      icon={icon}
      title={formatMessage(title)}
      description={formatMessage(description)}
      dismissLabel={formatMessage(messages.dismissTip)}
      onDismiss={() => dispatch(dismissTip({kind, timeMs: clock.getTimeMs()}))}
    />
  );
}
