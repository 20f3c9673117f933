import type {SkImage} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {formatEnteredDimensions} from '../../../catalog/captions';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {CornerEditor} from '../../../components/corner-editor/CornerEditor';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {spacing} from '../../../helpers/theme';
import {isConvexQuad} from '../../../imaging/geometry/quad';
import type {PhotoReference} from '../../../wall/photoReference';
import {ControlPanel} from '../ControlPanel';
import {messages} from '../messages';
import {useAnnouncement} from '../useAnnouncement';
import {StepHeader} from './StepHeader';
import {REFERENCE_KINDS, type ReferenceDraft} from './useReferenceDraft';

interface ReferenceEditorProps {
  wallImage: SkImage;
  draft: ReferenceDraft;
  onBack: () => void;
  onSubmit: (reference: PhotoReference) => void;
}

export function ReferenceEditor({
  wallImage,
  draft,
  onBack,
  onSubmit,
}: ReferenceEditorProps): ReactElement {
  const {formatMessage} = useIntl();
  const {corners, size} = draft;
  const isConvex = isConvexQuad(corners);
  const instruction = formatMessage(messages.markHint);
  const warning = formatMessage(messages.crossedCorners);
  useAnnouncement(isConvex ? instruction : warning);

  const nextButton = (
    <Button
      label={formatMessage(messages.next)}
      size="small"
      isDisabled={!size || !isConvex}
      onPress={() => size && onSubmit({corners, size})}
    />
  );
  const footer = (
    <ControlPanel>
      {/* The instruction keeps its height under the warning, so that the photo does not resize between drags. */}
      <View>
        <Text
          aria-hidden={!isConvex}
          variant="caption"
          color="textSecondary"
          align="center"
          style={!isConvex && styles.hidden}>
          {instruction}
        </Text>
        {!isConvex && (
          <Text
            variant="caption"
            color="warning"
            align="center"
            style={StyleSheet.absoluteFill}>
            {warning}
          </Text>
        )}
      </View>
      <Text variant="headline" align="center" style={styles.question}>
        {size
          ? formatEnteredDimensions({...size, depth: null})
          : formatMessage(messages.referenceKind)}
      </Text>
      <View
        role="radiogroup"
        aria-label={formatMessage(messages.referenceKind)}
        style={styles.kinds}>
        {REFERENCE_KINDS.map(kind => (
          <Chip
            key={kind}
            role="radio"
            label={formatMessage(messages[kind])}
            isSelected={kind === draft.kind}
            onPress={() => draft.chooseKind(kind)}
          />
        ))}
      </View>
    </ControlPanel>
  );

  return (
    <Screen
      layout="fixed"
      header={
        <StepHeader
          title={formatMessage(messages.markTitle)}
          trailing={nextButton}
          onBack={onBack}
        />
      }
      footer={footer}>
      <CornerEditor
        image={wallImage}
        corners={corners}
        onChange={draft.setCorners}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: {opacity: 0},
  question: {marginTop: spacing.sm},
  kinds: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
