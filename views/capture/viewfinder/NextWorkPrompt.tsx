import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../helpers/theme';
import {messages} from '../messages';
import {useGuidanceValue} from '../useGuidance';
import {Badge} from './Badge';

/** Says why auto-capture waits while the work in view is the one just photographed. */
export function NextWorkPrompt(): ReactNode {
  const {formatMessage} = useIntl();
  const isSceneCaptured = useGuidanceValue(state => state.isSceneCaptured);
  return (
    isSceneCaptured && (
      <View style={styles.prompt}>
        <Badge
          icon="check"
          color="success"
          label={formatMessage(messages.nextWork)}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  prompt: {alignItems: 'center', padding: spacing.md, pointerEvents: 'none'},
});
