import type {IntlShape} from 'react-intl';
import type {Stage} from '../../catalog/types';
import type {WorkDetails} from '../../catalog/works/workDetails';
import {messages, photoKindMessages} from './messages';

/** Returns the user's label, or else "Stage 2" or the kind of an additional photo. */
export function getStageName(
  {formatMessage}: IntlShape,
  {stages}: Pick<WorkDetails, 'stages'>,
  {id, kind, label}: Stage,
): string {
  if (label !== '') {
    return label;
  }
  if (kind !== 'stage') {
    return formatMessage(photoKindMessages[kind]);
  }
  return formatMessage(messages.stageNumber, {
    number: stages.findIndex(stage => stage.id === id) + 1,
  });
}

export function formatDay({formatDate}: IntlShape, isoTime: string): string {
  return formatDate(isoTime, {year: 'numeric', month: 'short', day: 'numeric'});
}
