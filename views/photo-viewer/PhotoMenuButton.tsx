import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {Stage} from '../../catalog/types';
import {IconButton} from '../../components/IconButton';
import type {DialogOption} from '../../components/sheets/OptionsDialog';
import {useDialogs} from '../../components/sheets/useDialogs';
import {useToasts} from '../../components/toasts/useToasts';
import {commonMessages} from '../../i18n/commonMessages';
import {
  useDeleteStageMutation,
  useUpdateStageMutation,
} from '../../store/stages';
import {messages} from './messages';
import {usePickDay} from './usePickDay';

interface PhotoMenuButtonProps {
  photo: Stage;
  name: string;
  canDelete: boolean;
  onDeleted: () => void;
}

export function PhotoMenuButton({
  photo,
  name,
  canDelete,
  onDeleted,
}: PhotoMenuButtonProps): ReactElement {
  const {formatMessage} = useIntl();
  const {chooseOption, confirmAction, promptText} = useDialogs();
  const {showToast, showError} = useToasts();
  const pickDay = usePickDay();
  const [updateStage] = useUpdateStageMutation();
  const [deleteStage] = useDeleteStageMutation();
  const stageId = photo.id;

  async function promptNewName(): Promise<void> {
    await promptText({
      title: formatMessage(messages.renameTitle, {name}),
      label: formatMessage(messages.name),
      initialText: photo.label,
      onSubmit: label => updateStage({stageId, label}).unwrap(),
    });
  }

  async function changeDate(): Promise<void> {
    const date = await pickDay(new Date(photo.capturedAt));
    if (date) {
      await updateStage({stageId, capturedAt: date.toISOString()}).unwrap();
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: formatMessage(messages.deleteTitle, {name}),
      description: formatMessage(messages.deleteDescription),
      confirmLabel: formatMessage(messages.deletePhoto),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteStage(stageId).unwrap();
      onDeleted();
      showToast({
        tone: 'success',
        message: formatMessage(messages.deleted, {name}),
      });
    }
  }

  async function openMenu(): Promise<void> {
    const options: DialogOption<() => Promise<void>>[] = [
      {
        value: promptNewName,
        icon: 'edit',
        label: formatMessage(commonMessages.rename),
      },
      {
        value: changeDate,
        icon: 'calendar',
        label: formatMessage(messages.changeDate),
      },
    ];
    if (canDelete) {
      options.push({
        value: confirmDeletion,
        icon: 'trash',
        label: formatMessage(commonMessages.delete),
        isDestructive: true,
      });
    }
    const runAction = await chooseOption({title: name, options});
    await runAction?.().catch(showError);
  }

  return (
    <IconButton
      icon="more"
      edge="end"
      accessibilityLabel={formatMessage(messages.moreActions)}
      onPress={openMenu}
    />
  );
}
