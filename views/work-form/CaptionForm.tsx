import {skipToken} from '@reduxjs/toolkit/query/react';
import {useState, type ReactElement} from 'react';
import type {LengthUnit} from '../../catalog/types';
import {WorkPlaceholder} from '../../components/work-placeholder/WorkPlaceholder';
import type {RouteParams} from '../../navigation/routes';
import {useNavigation} from '../../navigation/useNavigation';
import {useFindWorkDetailsQuery} from '../../store/works';
import {CaptionEditor} from './CaptionEditor';

/** Steps through several works, for the facts that differ between them: title, size, medium and year. */
export function CaptionForm({
  workIds,
}: RouteParams['CaptionForm']): ReactElement {
  const {closeScreen} = useNavigation();
  const [index, setIndex] = useState(0);
  const [lastUnit, setLastUnit] = useState<LengthUnit>();
  const {
    currentData: details,
    isError,
    refetch,
  } = useFindWorkDetailsQuery(workIds[index]);
  // Preloads the next work, because a placeholder between two works would close the keyboard.
  useFindWorkDetailsQuery(workIds[index + 1] ?? skipToken);

  async function showWork(nextIndex: number, unit: LengthUnit): Promise<void> {
    if (nextIndex < workIds.length) {
      setLastUnit(unit);
      setIndex(nextIndex);
    } else {
      await closeScreen();
    }
  }

  if (!details) {
    return (
      <WorkPlaceholder
        isError={isError}
        isPurged={details === null}
        skeletonHeights={[200, 64, 64, 64]}
        onRetry={refetch}
      />
    );
  }
  return (
    <CaptionEditor
      key={details.work.id}
      details={details}
      index={index}
      count={workIds.length}
      lastUnit={lastUnit}
      onSaved={showWork}
    />
  );
}
