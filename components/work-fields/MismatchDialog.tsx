import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {formatEnteredDimensions} from '../../catalog/captions';
import {getEnteredAspectRatio} from '../../catalog/images/correctedSize';
import type {ImageVersion} from '../../catalog/types';
import {
  distortsImage,
  resolveMismatch,
  type DimensionChange,
  type MismatchChoice,
} from '../../catalog/works/dimensionChanges';
import {spacing} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {getOutputSize} from '../../imaging/geometry/getOutputSize';
import {Button} from '../Button';
import {ListGroup} from '../lists/ListGroup';
import {ListRow} from '../lists/ListRow';
import {SheetTitle} from '../sheets/SheetTitle';
import {Text} from '../Text';
import {ArtworkImage} from '../works/ArtworkImage';
import {messages} from './messages';

interface MismatchDialogProps {
  /** At least one of them distorts its image. */
  changes: DimensionChange[];
  onClose: (choice?: MismatchChoice) => void;
}

interface ShapeSampleProps {
  version: ImageVersion | null;
  /** `null` shows the photo's own proportions. */
  aspectRatio: number | null;
  caption: string;
}

const SAMPLE_BOUNDS = {width: 128, height: 96};

function reshapeVersion(
  version: ImageVersion,
  aspectRatio: number | null,
): ImageVersion {
  const {width, height} = getOutputSize({...version, aspectRatio});
  return {...version, widthPx: width, heightPx: height};
}

/** Asks what to do with dimensions whose proportions differ from the photo's. */
export function MismatchDialog({
  changes,
  onClose,
}: MismatchDialogProps): ReactElement {
  const {formatMessage} = useIntl();
  const mismatches = changes.filter(distortsImage);
  const [example] = mismatches;
  const count = mismatches.length;
  const swappedCount = changes.filter(({fit}) => fit === 'swapped').length;
  const dimensions = formatEnteredDimensions(example.dimensions);
  const swapDescription =
    changes.length === 1
      ? formatMessage(messages.swapDescription, {
          dimensions: formatEnteredDimensions(
            resolveMismatch(example, 'swap').dimensions,
          ),
        })
      : formatMessage(messages.swapSomeDescription, {count: swappedCount});
  return (
    <>
      <SheetTitle
        title={formatMessage(messages.mismatchTitle, {count})}
        description={formatMessage(messages.mismatchDescription, {
          count,
          dimensions,
        })}
      />
      <View aria-hidden style={styles.samples}>
        <ShapeSample
          version={example.currentVersion}
          aspectRatio={null}
          caption={formatMessage(messages.photoShape)}
        />
        <ShapeSample
          version={example.currentVersion}
          aspectRatio={getEnteredAspectRatio(example.dimensions)}
          caption={dimensions}
        />
      </View>
      <ListGroup>
        {swappedCount > 0 && (
          <ListRow
            icon="rotate"
            title={formatMessage(messages.swap)}
            description={swapDescription}
            trailing={null}
            onPress={() => onClose('swap')}
          />
        )}
        <ListRow
          icon="image"
          title={formatMessage(messages.keepProportions)}
          description={formatMessage(messages.keepProportionsDescription)}
          trailing={null}
          onPress={() => onClose('keep')}
        />
        <ListRow
          icon="corners"
          title={formatMessage(messages.applyDimensions)}
          description={formatMessage(messages.applyDimensionsDescription, {
            count,
          })}
          trailing={null}
          onPress={() => onClose('apply')}
        />
      </ListGroup>
      <Button
        label={formatMessage(commonMessages.keepEditing)}
        variant="secondary"
        onPress={onClose}
      />
    </>
  );
}

function ShapeSample({
  version,
  aspectRatio,
  caption,
}: ShapeSampleProps): ReactElement {
  const image = version && reshapeVersion(version, aspectRatio);
  return (
    <View style={styles.sample}>
      <View style={styles.sampleImage}>
        <ArtworkImage image={image} bounds={SAMPLE_BOUNDS} />
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  samples: {flexDirection: 'row', gap: spacing.lg},
  sample: {flex: 1, alignItems: 'center', gap: spacing.sm},
  sampleImage: {height: SAMPLE_BOUNDS.height, justifyContent: 'center'},
});
