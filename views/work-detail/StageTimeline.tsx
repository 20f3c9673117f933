import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {WorkDetails} from '../../catalog/works/workDetails';
import {useAddPhoto} from '../../components/add-photo/useAddPhoto';
import {messages} from './messages';
import {PhotoSection} from './PhotoSection';
import {PhotoStrip} from './PhotoStrip';

export function StageTimeline({details}: {details: WorkDetails}): ReactElement {
  const {formatMessage} = useIntl();
  const {chooseSource} = useAddPhoto();
  const addLabel = formatMessage(messages.addStage);
  return (
    <PhotoSection
      title={formatMessage(messages.stages)}
      addLabel={addLabel}
      onAdd={() =>
        chooseSource(addLabel, {kind: 'stage', workId: details.work.id})
      }>
      <PhotoStrip details={details} group="stages" />
    </PhotoSection>
  );
}
