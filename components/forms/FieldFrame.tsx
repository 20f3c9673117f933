import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Text} from '../Text';

interface FieldFrameProps {
  label: string;
  children: ReactNode;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a form control, and the hint or error below it. */
export function FieldFrame({
  label,
  children,
  hint,
  error,
  style,
}: FieldFrameProps): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function FieldError({message}: {message: string}): ReactElement {
  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({frame: {gap: 6}});
