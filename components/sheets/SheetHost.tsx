import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {Keyboard, StyleSheet, View} from 'react-native';
import {MOTION_DURATION_MS} from '../../helpers/theme';
import {useRequiredContext} from '../../helpers/useRequiredContext';
import {BehindSheetContext} from '../../navigation/useBackButton';
import {ErrorState} from '../states/ErrorState';
import {useToastsAtTop} from '../toasts/ToastHost';
import {Sheet} from './Sheet';

/**
 * Shows a bottom sheet in place of any open one. It resolves with the value that the
 * content passes to `closeSheet`, or with `undefined` when the sheet is dismissed.
 * `renderContent` runs once, so content that changes must be a component.
 */
export type ShowSheet = <Result = void>(
  renderContent: (closeSheet: (result?: Result) => void) => ReactNode,
  options?: {isDismissible: boolean},
) => Promise<Result | undefined>;

interface SheetState {
  id: number;
  content: ReactNode;
  isOpen: boolean;
  isDismissible: boolean;
  onDismiss: () => void;
}

const SheetContext = createContext<ShowSheet | null>(null);

export function useShowSheet(): ShowSheet {
  return useRequiredContext(SheetContext, 'SheetContext');
}

/** Draws a screen's bottom sheet above `children`. */
export function SheetHost({children}: {children: ReactNode}): ReactElement {
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const latestSheet = useRef<SheetState | null>(null);
  const isSheetOpen = sheet?.isOpen ?? false;
  useToastsAtTop(isSheetOpen);

  const showSheet = useCallback<ShowSheet>(
    (renderContent, {isDismissible} = {isDismissible: true}) =>
      new Promise(resolve => {
        const id = (latestSheet.current?.id ?? 0) + 1;

        function markClosed(): void {
          setSheet(current =>
            current?.id === id && current.isOpen
              ? {...current, isOpen: false}
              : current,
          );
        }

        Keyboard.dismiss();
        latestSheet.current?.onDismiss();
        latestSheet.current = {
          id,
          isOpen: true,
          isDismissible,
          content: renderContent(result => {
            markClosed();
            resolve(result);
          }),
          onDismiss: () => {
            markClosed();
            resolve(undefined);
          },
        };
        setSheet(latestSheet.current);
      }),
    [],
  );

  // A caller may be waiting for an answer when the screen closes.
  useEffect(() => () => latestSheet.current?.onDismiss(), []);

  useEffect(() => {
    if (sheet && !sheet.isOpen) {
      const timer = setTimeout(
        () => setSheet(current => (current === sheet ? null : current)),
        MOTION_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [sheet]);

  return (
    <SheetContext value={showSheet}>
      <View collapsable={false} aria-hidden={isSheetOpen} style={styles.screen}>
        <BehindSheetContext value={isSheetOpen}>{children}</BehindSheetContext>
      </View>
      {sheet && (
        <Sheet
          key={sheet.id}
          isOpen={sheet.isOpen}
          isDismissible={sheet.isDismissible}
          onDismiss={sheet.onDismiss}>
          <ErrorBoundary FallbackComponent={SheetFailure}>
            {sheet.content}
          </ErrorBoundary>
        </Sheet>
      )}
    </SheetContext>
  );
}

function SheetFailure({resetErrorBoundary}: FallbackProps): ReactElement {
  return <ErrorState onRetry={resetErrorBoundary} />;
}

const styles = StyleSheet.create({screen: {flex: 1}});
