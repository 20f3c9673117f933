import {useState, type ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {WorkPlaceholder} from '../../components/work-placeholder/WorkPlaceholder';
import type {RouteParams} from '../../navigation/routes';
import {useFindWallArtworkQuery} from '../../store/wall';
import {ArMode} from './ar/ArMode';
import {LoadStatus} from './LoadStatus';
import {PhotoMode} from './photo/PhotoMode';

export function PlaceOnWall({
  workId,
}: RouteParams['PlaceOnWall']): ReactElement {
  const {
    data: artwork,
    error,
    isFetching,
    refetch,
  } = useFindWallArtworkQuery(workId);
  const [mode, setMode] = useState<'ar' | 'photo'>('ar');

  if (artwork === null) {
    return (
      <WorkPlaceholder
        isPurged
        isError={false}
        skeletonHeights={[]}
        onRetry={refetch}
      />
    );
  }
  if (!artwork) {
    return (
      <Screen>
        <LoadStatus error={isFetching ? undefined : error} onRetry={refetch} />
      </Screen>
    );
  }
  return mode === 'ar' ? (
    <ArMode artwork={artwork} onUsePhoto={() => setMode('photo')} />
  ) : (
    <PhotoMode artwork={artwork} onBack={() => setMode('ar')} />
  );
}
