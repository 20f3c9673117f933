import type {IntlShape} from 'react-intl';
import {formatByteCount} from '../../helpers/formatByteCount';
import {
  InsufficientSpaceError,
  InvalidArchiveError,
  MissingOriginalError,
} from '../../studio/archive/errors';
import {messages} from './messages';

/** Returns `undefined` for an error that is not particular to library ZIPs. */
export function describeArchiveError(
  intl: IntlShape,
  error: unknown,
): string | undefined {
  if (error instanceof InsufficientSpaceError) {
    return intl.formatMessage(messages.insufficientSpace, {
      size: formatByteCount(intl, error.missingBytes),
    });
  }
  if (error instanceof MissingOriginalError) {
    return intl.formatMessage(messages.missingOriginal, {
      title: error.workTitle,
    });
  }
  return error instanceof InvalidArchiveError
    ? intl.formatMessage(messages[error.fault])
    : undefined;
}
