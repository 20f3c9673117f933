import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {exportMessages} from '../../components/export/messages';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {GoBackButton} from '../../components/states/GoBackButton';
import {Skeleton} from '../../components/states/Skeleton';
import type {RouteParams} from '../../navigation/routes';
import {useListWorkDetailsQuery} from '../../store/works';
import {messages} from './messages';
import {SubmissionEditor} from './SubmissionEditor';

const SKELETON_HEIGHTS = [42, 70, 70, 70, 120];

export function Submission({workIds}: RouteParams['Submission']): ReactElement {
  const {formatMessage} = useIntl();
  const {data: works, isError, refetch} = useListWorkDetailsQuery(workIds);

  function renderPlaceholder(): ReactElement {
    if (isError) {
      return <ErrorState onRetry={refetch} />;
    }
    if (!works) {
      return <Skeleton heights={SKELETON_HEIGHTS} />;
    }
    return (
      <EmptyState
        title={formatMessage(exportMessages.emptyTitle)}
        description={formatMessage(exportMessages.emptyDescription)}>
        <GoBackButton />
      </EmptyState>
    );
  }

  if (works && works.length > 0) {
    return <SubmissionEditor works={works} />;
  }
  return (
    <Screen>
      <ScreenTitle title={formatMessage(messages.title)} />
      {renderPlaceholder()}
    </Screen>
  );
}
