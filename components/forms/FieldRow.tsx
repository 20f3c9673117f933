import {useFormikContext} from 'formik';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  AccessibilityInfo,
  PixelRatio,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {spacing} from '../../helpers/theme';
import {FieldError} from './FieldFrame';
import {useFormScroller} from './FormScreen';

interface FieldRowProps {
  /** The fields whose errors the row shows. Their own controls hide the error text. */
  names: readonly string[];
  children: ReactNode;
  /** Follows the error text, on the same line if it fits. */
  action?: ReactNode;
}

/** Returns the style of a column that wraps to the next line before it gets narrower than its text needs. */
export function getColumnStyle(minWidthPt: number, flexGrow = 1): ViewStyle {
  return {
    flexGrow,
    flexShrink: 1,
    flexBasis: minWidthPt * PixelRatio.getFontScale(),
  };
}

/** Fields of a `FormScreen`, with their errors at full width. A failed Save scrolls to the first invalid row. */
export function FieldRow({
  names,
  children,
  action,
}: FieldRowProps): ReactElement {
  const {getFieldMeta, isSubmitting, submitCount} = useFormikContext();
  const {scrollToView, claimFirstError} = useFormScroller();
  const rowRef = useRef<View>(null);
  const errors = names
    .map(name => getFieldMeta(name))
    .flatMap(({touched, error}) => (touched && error ? error : []));

  const revealFirstError = useEffectEvent(() => {
    if (errors.length > 0 && claimFirstError(submitCount)) {
      scrollToView(rowRef.current, spacing.sm);
      AccessibilityInfo.announceForAccessibility(errors[0]);
    }
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) {
      revealFirstError();
    }
  }, [isSubmitting, submitCount]);

  return (
    <View ref={rowRef} style={styles.row}>
      <View style={names.length > 1 && styles.columns}>{children}</View>
      {(errors.length > 0 || Boolean(action)) && (
        <View style={styles.footnotes}>
          {[...new Set(errors)].map(error => (
            <FieldError key={error} message={error} />
          ))}
          {action}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: 6},
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
  footnotes: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});
