import {useField} from 'formik';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {useListCollectionsQuery} from '../../store/collections';
import {Chip} from '../Chip';
import {messages as collectionMessages} from '../collections/messages';
import {usePromptNewCollection} from '../collections/usePromptNewCollection';
import {ChipGroup} from './ChipGroup';
import {fieldMessages} from './messages';

export function CollectionsField(): ReactElement {
  const {formatMessage} = useIntl();
  const {data: collections = []} = useListCollectionsQuery();
  const promptNewCollection = usePromptNewCollection();
  const [{value: selectedIds}, , {setValue}] =
    useField<string[]>('collectionIds');

  function toggleCollection(collectionId: string): void {
    setValue(
      selectedIds.includes(collectionId)
        ? selectedIds.filter(id => id !== collectionId)
        : [...selectedIds, collectionId],
    );
  }

  async function addCollection(): Promise<void> {
    const collection = await promptNewCollection();
    if (collection) {
      toggleCollection(collection.id);
    }
  }

  return (
    <ChipGroup role="group" label={formatMessage(fieldMessages.collections)}>
      {collections.map(({id, name}) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          isSelected={selectedIds.includes(id)}
          onPress={() => toggleCollection(id)}
        />
      ))}
      <Chip
        label={formatMessage(collectionMessages.newCollection)}
        trailingIcon="plus"
        onPress={addCollection}
      />
    </ChipGroup>
  );
}
