import {useEffect, useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, Image, StyleSheet} from 'react-native';
import type {PendingCapture} from '../../catalog/captures/pendingCaptures';
import {Text} from '../../components/Text';
import {useActiveTheme} from '../../helpers/useActiveTheme';
import {useServices} from '../../helpers/useServices';
import type {Correction} from '../../imaging/types';
import {useEnsurePendingPreviewMutation} from '../../store/photos';
import {messages} from './messages';

interface CapturePreviewProps {
  capture: PendingCapture;
  isPaused: boolean;
}

interface Preview {
  correction: Correction;
  /** `undefined` if rendering failed. */
  path: string | undefined;
}

/** The corrected result of a capture. After an edit, the earlier preview stays dimmed until the new one is ready. */
export function CapturePreview({
  capture: {id, correction},
  isPaused,
}: CapturePreviewProps): ReactElement {
  const {formatMessage} = useIntl();
  const {colors} = useActiveTheme();
  const {files} = useServices();
  const [ensurePreview] = useEnsurePendingPreviewMutation();
  const [preview, setPreview] = useState<Preview | null>(null);

  useEffect(() => {
    if (isPaused) {
      return;
    }
    const abortController = new AbortController();
    const {signal} = abortController;
    ensurePreview({pendingCaptureId: id, signal}).then(({data: path}) => {
      if (!signal.aborted) {
        setPreview({correction, path});
      }
    });
    return () => abortController.abort();
  }, [correction, ensurePreview, id, isPaused]);

  if (!preview) {
    return <ActivityIndicator color={colors.textSecondary} />;
  }
  if (preview.path === undefined) {
    return (
      <Text variant="caption" color="textSecondary" align="center">
        {formatMessage(messages.noPreview)}
      </Text>
    );
  }
  return (
    <Image
      testID="capture-preview"
      source={{uri: files.getUri(preview.path)}}
      resizeMode="contain"
      style={[styles.image, preview.correction !== correction && styles.stale]}
    />
  );
}

const styles = StyleSheet.create({image: {flex: 1}, stale: {opacity: 0.4}});
