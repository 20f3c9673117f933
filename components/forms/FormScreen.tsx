import {
  createContext,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View, type ScrollView} from 'react-native';
import {spacing} from '../../helpers/theme';
import {useRequiredContext} from '../../helpers/useRequiredContext';
import {Screen} from '../Screen';

interface FormScreenProps {
  header: ReactNode;
  children: ReactNode;
}

interface FormScroller {
  /** Scrolls until `view` is `marginPt` below the header. */
  scrollToView(view: View | null, marginPt: number): void;
  /** Returns true for the first call with each `submitCount`. Rows call it from top to bottom. */
  claimFirstError(submitCount: number): boolean;
}

const FormScrollerContext = createContext<FormScroller | null>(null);

export function useFormScroller(): FormScroller {
  return useRequiredContext(FormScrollerContext, 'FormScrollerContext');
}

/** The screen of a long form, whose fields can scroll themselves into view. */
export function FormScreen({header, children}: FormScreenProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const claimedSubmitCount = useRef(0);

  const scroller = useMemo<FormScroller>(
    () => ({
      scrollToView(view, marginPt) {
        if (view && contentRef.current) {
          view.measureLayout(contentRef.current, (_left, top) =>
            scrollViewRef.current?.scrollTo({y: Math.max(0, top - marginPt)}),
          );
        }
      },
      claimFirstError(submitCount) {
        const isFirst = claimedSubmitCount.current !== submitCount;
        claimedSubmitCount.current = submitCount;
        return isFirst;
      },
    }),
    [],
  );

  return (
    <Screen header={header} scrollViewRef={scrollViewRef}>
      <View ref={contentRef} style={styles.content}>
        <FormScrollerContext value={scroller}>{children}</FormScrollerContext>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingTop: spacing.sm},
});
