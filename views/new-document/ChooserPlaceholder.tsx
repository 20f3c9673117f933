import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {NoMatches} from '../../components/states/NoMatches';
import {Skeleton} from '../../components/states/Skeleton';
import type {LibraryWorks} from '../../components/works/useLibraryWorks';
import {useNavigation} from '../../navigation/useNavigation';
import {messages} from './messages';

interface ChooserPlaceholderProps {
  state: LibraryWorks['state'];
  isFiltered: boolean;
  onRetry: () => void;
  onClearFilters: () => void;
}

/** Takes the place of the work chooser's rows while there are none. */
export function ChooserPlaceholder({
  state,
  isFiltered,
  onRetry,
  onClearFilters,
}: ChooserPlaceholderProps): ReactElement {
  const {formatMessage} = useIntl();
  const {replaceScreen} = useNavigation();
  if (state === 'error') {
    return <ErrorState onRetry={onRetry} />;
  }
  if (state === 'loading') {
    return <Skeleton heights={[56, 56, 56, 56]} />;
  }
  if (isFiltered) {
    return (
      <NoMatches
        description={formatMessage(messages.noMatches)}
        clearLabel={formatMessage(messages.showAll)}
        onClear={onClearFilters}
      />
    );
  }
  return (
    <EmptyState
      title={formatMessage(messages.noWorksTitle)}
      description={formatMessage(messages.noWorksDescription)}>
      <Button
        label={formatMessage(messages.openLibrary)}
        onPress={() => replaceScreen('Library')}
      />
    </EmptyState>
  );
}
