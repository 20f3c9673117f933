import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {formatDay, getStageName} from '../../components/stages/describeStage';
import {EmptyState} from '../../components/states/EmptyState';
import {GoBackButton} from '../../components/states/GoBackButton';
import {MaxFontScaleContext} from '../../components/Text';
import {WorkPlaceholder} from '../../components/work-placeholder/WorkPlaceholder';
import {MAX_BAR_FONT_SCALE} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import type {RouteParams} from '../../navigation/routes';
import {useFindWorkDetailsQuery} from '../../store/works';
import {messages} from './messages';
import {PhotoActions} from './PhotoActions';
import {PhotoCaption} from './PhotoCaption';
import {PhotoMenuButton} from './PhotoMenuButton';
import {PhotoPager} from './PhotoPager';

export function PhotoViewer({
  workId,
  stageId,
}: RouteParams['PhotoViewer']): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {data: details, isError, refetch} = useFindWorkDetailsQuery(workId);
  // An ID, because a new date can move the photo to another index.
  const [photoId, setPhotoId] = useState(stageId);
  const [pagerSize, handlePagerLayout] = useLayoutSize();

  if (!details) {
    return (
      <WorkPlaceholder
        isError={isError}
        isPurged={details === null}
        skeletonHeights={[420]}
        onRetry={refetch}
      />
    );
  }
  const photos = [...details.stages, ...details.additionalPhotos];
  const count = photos.length;
  if (count === 0) {
    return (
      <Screen>
        <EmptyState
          title={formatMessage(messages.emptyTitle)}
          description={formatMessage(messages.emptyDescription)}>
          <GoBackButton />
        </EmptyState>
      </Screen>
    );
  }

  const photo = photos.find(({id}) => id === photoId) ?? photos[0];
  const index = photos.indexOf(photo);
  const name = getStageName(intl, details, photo);

  function showPhoto(nextIndex: number): void {
    setPhotoId(photos[nextIndex].id);
  }

  return (
    <Screen
      layout="fixed"
      header={
        <Header
          title={
            count > 1
              ? formatMessage(messages.position, {number: index + 1, count})
              : details.work.title
          }
          trailing={
            <PhotoMenuButton
              photo={photo}
              name={name}
              canDelete={photo.kind !== 'stage' || details.stages.length > 1}
              onDeleted={() => showPhoto(Math.max(0, index - 1))}
            />
          }
        />
      }
      footer={
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          <PhotoCaption
            name={name}
            date={formatDay(intl, photo.capturedAt)}
            index={index}
            count={count}
            onIndexChange={showPhoto}
          />
          <PhotoActions details={details} photo={photo} name={name} />
        </MaxFontScaleContext>
      }>
      <View onLayout={handlePagerLayout} style={styles.pager} testID="pager">
        {pagerSize && (
          <PhotoPager
            photos={photos}
            index={index}
            size={pagerSize}
            accessibilityLabel={formatMessage(messages.imageLabel, {
              title: details.work.title,
              name,
            })}
            onIndexChange={showPhoto}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({pager: {flex: 1}});
