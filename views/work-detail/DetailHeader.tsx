import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {WorkDetails} from '../../catalog/works/workDetails';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {useSaveAsPreset} from '../../components/presets/useSaveAsPreset';
import type {DialogOption} from '../../components/sheets/OptionsDialog';
import {useDialogs} from '../../components/sheets/useDialogs';
import {TextButton} from '../../components/TextButton';
import {useDeleteWorks} from '../../components/works/useDeleteWorks';
import {commonMessages} from '../../i18n/commonMessages';
import {useNavigation} from '../../navigation/useNavigation';
import {messages} from './messages';

type MenuOption = DialogOption<() => Promise<unknown>>;

export function DetailHeader({
  details: {work, stages},
}: {
  details: WorkDetails;
}): ReactElement {
  const {formatMessage} = useIntl();
  const {openScreen, closeScreen} = useNavigation();
  const {chooseOption} = useDialogs();
  const saveAsPreset = useSaveAsPreset();
  // Closing first keeps the state for a trashed work from flashing during the transition.
  const deleteWorks = useDeleteWorks(closeScreen);

  async function openMenu(): Promise<void> {
    const compareOption: MenuOption = {
      value: () => openScreen('CompareStages', {workId: work.id}),
      icon: 'compare',
      label: formatMessage(messages.compareStages),
    };
    const presetOption: MenuOption = {
      value: () => saveAsPreset(work),
      icon: 'tag',
      label: formatMessage(messages.saveAsPreset),
    };
    const deleteOption: MenuOption = {
      value: () => deleteWorks([work.id]),
      icon: 'trash',
      label: formatMessage(messages.deleteWork),
      isDestructive: true,
    };
    const runAction = await chooseOption({
      title: work.title,
      options: [
        ...(stages.length > 1 ? [compareOption] : []),
        presetOption,
        deleteOption,
      ],
    });
    await runAction?.();
  }

  return (
    <Header
      trailing={
        <>
          <TextButton
            label={formatMessage(commonMessages.edit)}
            color="text"
            onPress={() =>
              openScreen('WorkForm', {workId: work.id, isNew: false})
            }
          />
          <IconButton
            icon="more"
            edge="end"
            accessibilityLabel={formatMessage(messages.moreActions)}
            onPress={openMenu}
          />
        </>
      }
    />
  );
}
