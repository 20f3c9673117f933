import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {
  getCorrectedSize,
  type CorrectionSource,
} from '../../catalog/images/correctedSize';
import {Chip} from '../../components/Chip';
import type {PhotoImage} from '../../components/corner-editor/usePhotoImage';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {useToasts} from '../../components/toasts/useToasts';
import {isConvexQuad} from '../../imaging/geometry/quad';
import type {PhotoAnalysis} from '../../imaging/ImageProcessor';
import type {Correction} from '../../imaging/types';
import {ColorTool} from './ColorTool';
import {CornersTool} from './CornersTool';
import {EditorHeader, type HeaderLabels} from './EditorHeader';
import {messages} from './messages';
import {
  hasChanges,
  useCorrectionHistory,
  type ToolName,
} from './useCorrectionHistory';

export interface EditorOptions extends HeaderLabels {
  /** What detection found when the photo was stored. A saved version has none. */
  analysis?: PhotoAnalysis;
  /** If it rejects, the editor shows the error and keeps the edits. */
  onSave: (correction: Correction, isEdited: boolean) => Promise<void>;
  /** `edits` is null if nothing changed. */
  onCancel: (edits: Correction | null) => void;
  onReviewAll?: (edits: Correction | null) => void;
}

interface EditorProps extends EditorOptions {
  source: CorrectionSource;
  photoImage: PhotoImage;
}

const TOOL_NAMES: ToolName[] = ['corners', 'light', 'whitePoint'];

export function Editor({
  source,
  photoImage,
  analysis,
  onSave,
  onCancel,
  onReviewAll,
  ...labels
}: EditorProps): ReactElement {
  const {formatMessage} = useIntl();
  const {showError} = useToasts();
  const history = useCorrectionHistory(source.correction);
  const [isSaving, setIsSaving] = useState(false);
  const {correction, renderableCorrection, toolName} = history;
  const edits = hasChanges(source.correction, renderableCorrection)
    ? renderableCorrection
    : null;
  const {isReduced, ...outputSize} = getCorrectedSize({
    ...source,
    correction: renderableCorrection,
  });

  async function saveCorrection(): Promise<void> {
    setIsSaving(true);
    try {
      await onSave(correction, edits !== null);
    } catch (error) {
      showError(error, formatMessage(messages.saveFailed));
      setIsSaving(false);
    }
  }

  return (
    <Screen
      layout="fixed"
      header={
        <EditorHeader
          {...labels}
          isSaving={isSaving}
          onSave={isConvexQuad(correction.corners) ? saveCorrection : undefined}
          onCancel={() => onCancel(edits)}
        />
      }
      footer={
        <>
          {isReduced && (
            <Text variant="caption" color="textSecondary" align="center">
              {formatMessage(messages.reduced, outputSize)}
            </Text>
          )}
          <SegmentedControl
            accessibilityLabel={formatMessage(messages.tools)}
            options={TOOL_NAMES.map(value => ({
              value,
              label: formatMessage(messages[value]),
            }))}
            value={toolName}
            onChange={history.selectTool}
          />
        </>
      }>
      <View
        aria-hidden={isSaving}
        style={[styles.tool, isSaving && styles.disabled]}>
        {onReviewAll && toolName === 'corners' && (
          <View style={styles.reviewButton}>
            <Chip
              label={formatMessage(messages.reviewAll)}
              trailingIcon="grid"
              onPress={() => onReviewAll(edits)}
            />
          </View>
        )}
        {toolName === 'corners' ? (
          <CornersTool
            history={history}
            image={photoImage.image}
            source={source}
            analysis={analysis}
          />
        ) : (
          <ColorTool
            toolName={toolName}
            history={history}
            photoImage={photoImage}
            outputSize={outputSize}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tool: {flex: 1},
  disabled: {opacity: 0.5, pointerEvents: 'none'},
  reviewButton: {alignItems: 'center'},
});
