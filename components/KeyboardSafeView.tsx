import type {ReactElement} from 'react';
import {KeyboardAvoidingView, Platform, type ViewProps} from 'react-native';

/** Keeps its content above the keyboard. On Android, react-native-navigation already shrinks the screen. */
export function KeyboardSafeView(viewProps: ViewProps): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior={Platform.OS === 'ios' ? 'padding' : undefined}
      {...viewProps}
    />
  );
}
