import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ActionBar, type BarAction} from '../../components/ActionBar';
import {useDeleteWorks} from '../../components/works/useDeleteWorks';
import {commonMessages} from '../../i18n/commonMessages';
import {useNavigation} from '../../navigation/useNavigation';
import {messages} from './messages';
import {useChangeCollection} from './useChangeCollection';

interface SelectionActionsProps {
  workIds: string[];
  filteredCollectionId: string | null;
  /** Called after an action that may have taken the works out of the list. */
  onFinish: () => void;
}

export function SelectionActions({
  workIds,
  filteredCollectionId,
  onFinish,
}: SelectionActionsProps): ReactElement {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const changeCollection = useChangeCollection(filteredCollectionId);
  const deleteWorks = useDeleteWorks();

  function finishIfChanged(hasChanged: boolean): void {
    if (hasChanged) {
      onFinish();
    }
  }

  function openForm(): void {
    if (workIds.length === 1) {
      openScreen('WorkForm', {workId: workIds[0], isNew: false});
    } else {
      openScreen('SharedFields', {workIds, isNew: false});
    }
  }

  const actions: BarAction[] = [
    {
      icon: 'share',
      label: formatMessage(messages.export),
      onPress: () => openScreen('Export', {workIds}),
    },
    {
      icon: 'stack',
      label: formatMessage(messages.collection),
      onPress: () => changeCollection(workIds).then(finishIfChanged),
    },
    {icon: 'tag', label: formatMessage(commonMessages.edit), onPress: openForm},
    {
      icon: 'document',
      label: formatMessage(messages.documents),
      onPress: () => openScreen('Documents', {workIds}),
    },
    {
      icon: 'trash',
      label: formatMessage(commonMessages.delete),
      onPress: () => deleteWorks(workIds).then(finishIfChanged),
    },
  ];
  return (
    <ActionBar
      extendsIntoPadding
      actions={actions.map(action => ({
        ...action,
        isDisabled: workIds.length === 0,
      }))}
    />
  );
}
