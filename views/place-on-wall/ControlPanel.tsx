import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {spacing} from '../../helpers/theme';

const MAX_FRACTION_OF_DISPLAY = 0.4;

/** The content of a screen's footer. With large text it scrolls, so that the wall stays visible. */
export function ControlPanel({children}: {children: ReactNode}): ReactElement {
  const maxHeight = useSafeAreaFrame().height * MAX_FRACTION_OF_DISPLAY;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{maxHeight}}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.sm}});
