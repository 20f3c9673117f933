import type {ReactElement} from 'react';
import type {RouteParams} from '../../navigation/routes';
import {useFindCollectionQuery} from '../../store/collections';
import {WorkBrowser} from './WorkBrowser';

export function CollectionLibrary({
  collectionId,
}: RouteParams['Collection']): ReactElement {
  const {data: collection} = useFindCollectionQuery(collectionId);
  return (
    <WorkBrowser
      title={collection?.name ?? ''}
      fixedCollectionId={collectionId}
    />
  );
}
