import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {StageDetails} from '../../catalog/works/workDetails';
import {fitImageSize} from '../../components/stages/fitImageSize';
import {ArtworkImage} from '../../components/works/ArtworkImage';
import {spacing} from '../../helpers/theme';
import type {Size} from '../../imaging/types';
import {HighResolutionLayer} from './HighResolutionLayer';
import {NO_ZOOM} from './pagerGeometry';
import {PagerPage} from './PagerPage';
import {usePagerGesture} from './usePagerGesture';

interface PhotoPagerProps {
  photos: StageDetails[];
  index: number;
  size: Size;
  /** Describes the photo at `index`. */
  accessibilityLabel: string;
  onIndexChange: (index: number) => void;
}

/** Only the current photo and its two neighbors are mounted. */
export function PhotoPager({
  photos,
  index,
  size,
  accessibilityLabel,
  onIndexChange,
}: PhotoPagerProps): ReactElement {
  const {version} = photos[index];
  const imageSize = fitImageSize(version, size);
  const pagePitch = size.width + spacing.xl;
  const {gesture, position, zoom} = usePagerGesture({
    index,
    pageCount: photos.length,
    pagePitch,
    layout: {viewportSize: size, imageSize},
    onIndexChange,
  });
  const [isZoomed, setIsZoomed] = useState(false);

  useEffect(() => {
    zoom.set(NO_ZOOM);
  }, [size.width, version.id, zoom]);

  useAnimatedReaction(
    () => zoom.get().scale > 1,
    (hasZoom, hadZoom) => {
      if (hasZoom !== (hadZoom ?? false)) {
        scheduleOnRN(setIsZoomed, hasZoom);
      }
    },
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        style={styles.viewport}>
        {photos.map(
          (photo, pageIndex) =>
            Math.abs(pageIndex - index) <= 1 && (
              <PagerPage
                key={photo.id}
                index={pageIndex}
                isCurrent={pageIndex === index}
                pagePitch={pagePitch}
                position={position}
                zoom={zoom}>
                <ArtworkImage image={photo.version} bounds={size} isFullSize />
                {isZoomed && pageIndex === index && (
                  <HighResolutionLayer version={version} size={imageSize} />
                )}
              </PagerPage>
            ),
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({viewport: {flex: 1, overflow: 'hidden'}});
