import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Screen} from '../Screen';
import {EmptyState} from '../states/EmptyState';
import {ErrorState} from '../states/ErrorState';
import {GoBackButton} from '../states/GoBackButton';
import {Skeleton} from '../states/Skeleton';
import {messages} from './messages';

interface WorkPlaceholderProps {
  isError: boolean;
  isPurged: boolean;
  skeletonHeights: number[];
  onRetry: () => void;
}

/** Stands in for a screen whose work is loading, failed to load, or no longer exists. */
export function WorkPlaceholder({
  isError,
  isPurged,
  skeletonHeights,
  onRetry,
}: WorkPlaceholderProps): ReactElement {
  const {formatMessage} = useIntl();

  function renderState(): ReactElement {
    if (isError) {
      return <ErrorState onRetry={onRetry} />;
    }
    if (isPurged) {
      return (
        <EmptyState
          title={formatMessage(messages.purgedTitle)}
          description={formatMessage(messages.purgedDescription)}>
          <GoBackButton />
        </EmptyState>
      );
    }
    return <Skeleton heights={skeletonHeights} />;
  }

  return <Screen>{renderState()}</Screen>;
}
