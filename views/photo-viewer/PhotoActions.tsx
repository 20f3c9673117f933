import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {StageDetails, WorkDetails} from '../../catalog/works/workDetails';
import {ActionBar, type BarAction} from '../../components/ActionBar';
import {messages as stageMessages} from '../../components/stages/messages';
import {useToasts} from '../../components/toasts/useToasts';
import {useNavigation} from '../../navigation/useNavigation';
import {useChooseCurrentStageMutation} from '../../store/stages';
import {messages} from './messages';

interface PhotoActionsProps {
  details: WorkDetails;
  photo: StageDetails;
  name: string;
}

export function PhotoActions({
  details: {work, stages},
  photo,
  name,
}: PhotoActionsProps): ReactElement {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {showToast, showError} = useToasts();
  const [chooseCurrentStage] = useChooseCurrentStageMutation();

  async function chooseMainImage(): Promise<void> {
    await chooseCurrentStage(photo.id).unwrap();
    showToast({
      tone: 'success',
      message: formatMessage(messages.mainImageChosen, {name}),
    });
  }

  const photoActions: BarAction[] = [
    {
      icon: 'share',
      label: formatMessage(messages.export),
      onPress: () =>
        openScreen('Export', {workIds: [work.id], stageId: photo.id}),
    },
    {
      icon: 'adjust',
      label: formatMessage(messages.recorrect),
      onPress: () =>
        openScreen('Correct', {mode: 'recorrect', versionId: photo.version.id}),
    },
  ];
  const timelineActions: BarAction[] = [
    {
      icon: 'compare',
      label: formatMessage(messages.compare),
      onPress: () =>
        openScreen('CompareStages', {workId: work.id, stageId: photo.id}),
    },
    {
      icon: 'image',
      label: formatMessage(stageMessages.mainImage),
      isSelected: photo.version.id === work.currentVersionId,
      onPress: () => chooseMainImage().catch(showError),
    },
  ];
  const hasOtherStages = photo.kind === 'stage' && stages.length > 1;
  return (
    <ActionBar
      extendsIntoPadding
      actions={
        hasOtherStages ? [...photoActions, ...timelineActions] : photoActions
      }
    />
  );
}
