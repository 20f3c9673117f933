import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {WorkDocuments} from '../../components/documents/WorkDocuments';
import {Screen, useBottomPadding} from '../../components/Screen';
import {ConflictBanner} from '../../components/sync/ConflictBanner';
import {WorkPlaceholder} from '../../components/work-placeholder/WorkPlaceholder';
import {MAX_CONTENT_WIDTH_PT, spacing} from '../../helpers/theme';
import type {RouteParams} from '../../navigation/routes';
import {useFindWorkDetailsQuery} from '../../store/works';
import {AdditionalPhotos} from './AdditionalPhotos';
import {DetailHeader} from './DetailHeader';
import {MainImage} from './MainImage';
import {StageTimeline} from './StageTimeline';
import {TrashedWork} from './TrashedWork';
import {WorkActions} from './WorkActions';
import {WorkCaption} from './WorkCaption';
import {WorkFacts} from './WorkFacts';

export function WorkDetail({workId}: RouteParams['WorkDetail']): ReactElement {
  const {data: details, isError, refetch} = useFindWorkDetailsQuery(workId);
  const paddingBottom = useBottomPadding();

  if (!details) {
    return (
      <WorkPlaceholder
        isError={isError}
        isPurged={details === null}
        skeletonHeights={[260, 100, 68, 140]}
        onRetry={refetch}
      />
    );
  }
  if (details.work.deleted) {
    return <TrashedWork work={details.work} />;
  }
  return (
    <Screen
      layout="list"
      headerColor="surface"
      header={<DetailHeader details={details} />}>
      <ScrollView contentContainerStyle={{paddingBottom}}>
        <MainImage details={details} />
        <View style={styles.column}>
          <ConflictBanner workId={workId} />
          <WorkCaption work={details.work} />
          <WorkActions details={details} />
          <StageTimeline details={details} />
          <WorkFacts details={details} />
          <AdditionalPhotos details={details} />
          <WorkDocuments workId={workId} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_PT,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.screen,
  },
});
