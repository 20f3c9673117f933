import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {fixedColors, radii} from '../../../helpers/theme';
import {createThemedStyles} from '../../../helpers/useActiveTheme';
import {useServices} from '../../../helpers/useServices';
import {messages} from '../messages';
import type {Batch} from '../useBatch';

const SIZE_PT = 52;

export function BatchThumbnail({
  batch,
  isDisabled,
}: {
  batch: Batch;
  isDisabled: boolean;
}): ReactElement {
  const {formatMessage, formatNumber} = useIntl();
  const {files} = useServices();
  const styles = useThemedStyles();
  const {photoCount, latestCapture, isOpeningReview, openReview} = batch;
  return (
    <Touchable
      aria-label={formatMessage(messages.reviewBatch, {count: photoCount})}
      aria-busy={isOpeningReview}
      disabled={isDisabled}
      onPress={openReview}>
      <View style={styles.frame}>
        {latestCapture && (
          // Without `resize`, Android decodes the photo at its full size.
          <Image
            source={{uri: files.getUri(latestCapture.rawPath)}}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        )}
        {isOpeningReview && (
          <ActivityIndicator color={fixedColors.white} style={styles.spinner} />
        )}
      </View>
      <View style={styles.count}>
        <Text variant="badge" color="background" align="center">
          {formatNumber(photoCount)}
        </Text>
      </View>
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  frame: {
    width: SIZE_PT,
    height: SIZE_PT,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  spinner: {flex: 1, backgroundColor: fixedColors.overlay},
  count: {
    position: 'absolute',
    top: -8,
    right: -8,
    minWidth: 24,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
