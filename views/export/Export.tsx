import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {exportMessages} from '../../components/export/messages';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {GoBackButton} from '../../components/states/GoBackButton';
import {Skeleton} from '../../components/states/Skeleton';
import {selectImages} from '../../exporting/selectImages';
import type {RouteParams} from '../../navigation/routes';
import {useListWorkDetailsQuery} from '../../store/works';
import {ExportOptions} from './ExportOptions';

/** About as tall as the options, so that the sheet does not jump when they load. */
const SKELETON_HEIGHTS = [30, 62, 62, 62, 68, 18, 52];

export function Export({
  workIds,
  stageId,
}: RouteParams['Export']): ReactElement {
  const {formatMessage} = useIntl();
  const {data: works, isError, refetch} = useListWorkDetailsQuery(workIds);

  if (isError) {
    return <ErrorState onRetry={refetch} />;
  }
  if (!works) {
    return <Skeleton heights={SKELETON_HEIGHTS} />;
  }
  const images = selectImages(works, stageId);
  if (images.length === 0) {
    return (
      <EmptyState
        title={formatMessage(exportMessages.emptyTitle)}
        description={formatMessage(exportMessages.emptyDescription)}>
        <GoBackButton />
      </EmptyState>
    );
  }
  return (
    <ExportOptions works={images} offersSubmission={stageId === undefined} />
  );
}
