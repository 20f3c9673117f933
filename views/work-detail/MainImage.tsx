import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {WorkDetails} from '../../catalog/works/workDetails';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {ArtworkImage} from '../../components/works/ArtworkImage';
import {spacing} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';
import {useNavigation} from '../../navigation/useNavigation';
import {messages} from './messages';

const SIDE_MARGIN_PT = 42;
const MAX_HEIGHT_FRACTION = 0.42;

export function MainImage({
  details: {work, currentVersion, stages},
}: {
  details: WorkDetails;
}): ReactElement {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const {openScreen} = useNavigation();
  const frame = useSafeAreaFrame();
  const stage = stages.find(({id}) => id === currentVersion?.stageId);
  const bounds = {
    width: frame.width - 2 * SIDE_MARGIN_PT,
    height: frame.height * MAX_HEIGHT_FRACTION,
  };
  return (
    <View style={styles.backdrop}>
      <View
        style={[styles.overscroll, {top: -frame.height, height: frame.height}]}
      />
      {stage ? (
        <Touchable
          aria-label={formatMessage(messages.viewImage, {title: work.title})}
          onPress={() =>
            openScreen('PhotoViewer', {
              workId: work.id,
              stageId: stage.id,
            })
          }
          style={styles.image}>
          <ArtworkImage
            image={stage.version}
            bounds={bounds}
            isFullSize
            hasShadow
          />
        </Touchable>
      ) : (
        <View style={styles.pendingImage}>
          <Icon name="cloud" size={32} color="textSecondary" />
          <Text color="textSecondary" align="center">
            {formatMessage(messages.imagePending)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  backdrop: {
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: 28,
    backgroundColor: colors.surface,
  },
  // Fills the gap under the header when iOS bounces past the top.
  overscroll: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: colors.surface,
  },
  image: {alignItems: 'center'},
  pendingImage: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: 300,
    minHeight: 180,
  },
}));
