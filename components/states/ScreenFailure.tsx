import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {Screen} from '../Screen';
import {ErrorState} from './ErrorState';

/** Replaces a screen that threw while rendering. */
export function ScreenFailure({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <Screen>
      <ErrorState onRetry={resetErrorBoundary} />
    </Screen>
  );
}
