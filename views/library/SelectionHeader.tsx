import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {WorkQuery} from '../../catalog/library/listWorks';
import {Header} from '../../components/Header';
import {TextButton} from '../../components/TextButton';
import {useToasts} from '../../components/toasts/useToasts';
import type {LibraryWorks} from '../../components/works/useLibraryWorks';
import {useBackButton} from '../../navigation/useBackButton';
import {useListWorkIdsMutation} from '../../store/works';
import {messages} from './messages';
import type {Selection} from './useSelection';

interface SelectionHeaderProps {
  query: WorkQuery;
  works: LibraryWorks;
  selection: Selection;
  closeLabel: string;
  onClose: () => void;
}

export function SelectionHeader({
  query,
  works: {tiles, totalCount = Infinity},
  selection: {selectedIds, addWorks, startSelection},
  closeLabel,
  onClose,
}: SelectionHeaderProps): ReactElement {
  const {formatMessage} = useIntl();
  const {showError} = useToasts();
  const [listWorkIds] = useListWorkIdsMutation();
  useBackButton(onClose);

  const selectedCount = selectedIds?.size ?? 0;
  // The count alone is not enough, because it includes works that `query` hides.
  const areAllSelected =
    selectedCount > 0 &&
    selectedCount >= totalCount &&
    tiles.every(({id}) => selectedIds?.has(id));
  return (
    <Header
      leading={
        areAllSelected ? (
          <TextButton
            label={formatMessage(messages.selectNone)}
            onPress={startSelection}
          />
        ) : (
          <TextButton
            label={formatMessage(messages.selectAll)}
            onPress={() =>
              listWorkIds(query).unwrap().then(addWorks, showError)
            }
          />
        )
      }
      title={formatMessage(messages.selectedCount, {count: selectedCount})}
      trailing={
        <TextButton label={closeLabel} align="right" onPress={onClose} />
      }
    />
  );
}
