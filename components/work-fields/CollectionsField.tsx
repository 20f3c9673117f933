import {useField} from 'formik';
import {memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {Collection} from '../../catalog/types';
import {useListCollectionNamesQuery} from '../../store/collections';
import {Chip} from '../Chip';
import {CollectionDialog} from '../collections/CollectionDialog';
import {messages as collectionMessages} from '../collections/messages';
import {usePromptNewCollection} from '../collections/usePromptNewCollection';
import {useShowSheet} from '../sheets/SheetHost';
import {ChipGroup} from './ChipGroup';
import {fieldMessages} from './messages';

interface CollectionChipsProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** Later collections have a chip only while they are selected, and are otherwise in a sheet. */
const ALWAYS_SHOWN_COUNT = 8;

export function CollectionsField(): ReactElement {
  const [{value}, , {setValue}] = useField<string[]>('collectionIds');
  return <CollectionChips selectedIds={value} onChange={setValue} />;
}

const CollectionChips = memo(
  ({selectedIds, onChange}: CollectionChipsProps): ReactElement => {
    const {formatMessage} = useIntl();
    const showSheet = useShowSheet();
    const {data: collections = []} = useListCollectionNamesQuery();
    const promptNewCollection = usePromptNewCollection();
    const label = formatMessage(fieldMessages.collections);
    const shownCollections = collections.filter(
      ({id}, index) => index < ALWAYS_SHOWN_COUNT || selectedIds.includes(id),
    );
    const hiddenCount = collections.length - shownCollections.length;

    function toggleCollection(collectionId: string): void {
      onChange(
        selectedIds.includes(collectionId)
          ? selectedIds.filter(id => id !== collectionId)
          : [...selectedIds, collectionId],
      );
    }

    function selectCollection(collection: Collection | undefined): void {
      if (collection && !selectedIds.includes(collection.id)) {
        toggleCollection(collection.id);
      }
    }

    function chooseCollection(): Promise<Collection | undefined> {
      return showSheet<Collection>(closeSheet => (
        <CollectionDialog title={label} onClose={closeSheet} />
      ));
    }

    return (
      <ChipGroup role="group" label={label}>
        {shownCollections.map(({id, name}) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleCollection(id)}
          />
        ))}
        {hiddenCount > 0 && (
          <Chip
            label={formatMessage(collectionMessages.showMore, {
              count: hiddenCount,
            })}
            trailingIcon="down"
            onPress={() => chooseCollection().then(selectCollection)}
          />
        )}
        <Chip
          label={formatMessage(collectionMessages.newCollection)}
          trailingIcon="plus"
          onPress={() => promptNewCollection().then(selectCollection)}
        />
      </ChipGroup>
    );
  },
);
