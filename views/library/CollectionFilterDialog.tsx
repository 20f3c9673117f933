import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {OptionsDialog} from '../../components/sheets/OptionsDialog';
import {ErrorState} from '../../components/states/ErrorState';
import {commonMessages} from '../../i18n/commonMessages';
import {useListCollectionsQuery} from '../../store/collections';
import {messages} from './messages';

interface CollectionFilterDialogProps {
  selectedId: string | null;
  onClose: (collectionId: string | null) => void;
}

export function CollectionFilterDialog({
  selectedId,
  onClose,
}: CollectionFilterDialogProps): ReactElement {
  const {formatMessage} = useIntl();
  const {data: collections, isError, refetch} = useListCollectionsQuery();
  if (isError) {
    return <ErrorState onRetry={refetch} />;
  }
  return (
    <OptionsDialog
      title={formatMessage(messages.collection)}
      description={
        collections?.length === 0
          ? formatMessage(messages.noCollections)
          : undefined
      }
      selectedValue={selectedId}
      options={[
        {value: null, label: formatMessage(messages.allCollections)},
        ...(collections ?? []).map(({id, name, workCount}) => ({
          value: id,
          label: name,
          description: formatMessage(commonMessages.workCount, {
            count: workCount,
          }),
        })),
      ]}
      onClose={onClose}
    />
  );
}
