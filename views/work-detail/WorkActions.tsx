import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {WorkDetails} from '../../catalog/works/workDetails';
import {ActionBar, type BarAction} from '../../components/ActionBar';
import {useNavigation} from '../../navigation/useNavigation';
import {messages} from './messages';

/** Every action needs the image, so there are none until it has arrived. */
export function WorkActions({
  details: {work, currentVersion},
}: {
  details: WorkDetails;
}): ReactElement | null {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  if (!currentVersion) {
    return null;
  }
  const actions: BarAction[] = [
    {
      icon: 'share',
      label: formatMessage(messages.export),
      onPress: () => openScreen('Export', {workIds: [work.id]}),
    },
    {
      icon: 'wall',
      label: formatMessage(messages.placeOnWall),
      onPress: () => openScreen('PlaceOnWall', {workId: work.id}),
    },
    {
      icon: 'adjust',
      label: formatMessage(messages.recorrect),
      onPress: () =>
        openScreen('Correct', {
          mode: 'recorrect',
          versionId: currentVersion.id,
        }),
    },
    {
      icon: 'document',
      label: formatMessage(messages.documents),
      onPress: () => openScreen('Documents', {workIds: [work.id]}),
    },
  ];
  return <ActionBar extendsIntoPadding actions={actions} />;
}
