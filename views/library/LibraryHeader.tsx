import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {WorkSort} from '../../catalog/library/listWorks';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {TextButton} from '../../components/TextButton';
import {useToasts} from '../../components/toasts/useToasts';
import {useNavigation} from '../../navigation/useNavigation';
import {useListWorkIdsMutation} from '../../store/works';
import {messages} from './messages';

interface LibraryHeaderProps {
  fixedCollectionId: string | null;
  sort: WorkSort;
  hasWorks: boolean;
  onStartSelection: () => void;
}

export function LibraryHeader({
  fixedCollectionId,
  sort,
  hasWorks,
  onStartSelection,
}: LibraryHeaderProps): ReactElement {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {showError} = useToasts();
  const [listWorkIds] = useListWorkIdsMutation();

  function exportCollection(): void {
    listWorkIds({sort, collectionId: fixedCollectionId})
      .unwrap()
      .then(workIds => openScreen('Export', {workIds}), showError);
  }

  return (
    <Header
      trailing={
        hasWorks && (
          <>
            {fixedCollectionId === null ? (
              <IconButton
                icon="scan"
                accessibilityLabel={formatMessage(messages.scanLabel)}
                onPress={() => openScreen('ScanLabel')}
              />
            ) : (
              <IconButton
                icon="share"
                accessibilityLabel={formatMessage(messages.exportCollection)}
                onPress={exportCollection}
              />
            )}
            <TextButton
              label={formatMessage(messages.select)}
              color="text"
              onPress={onStartSelection}
            />
          </>
        )
      }
    />
  );
}
