import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../helpers/theme';
import {useRequiredContext} from '../../helpers/useRequiredContext';
import {useIsScreenVisible} from '../../navigation/useIsScreenVisible';
import {useStoreSelector} from '../../store/hooks';
import {selectToast} from '../../store/toast';
import {ToastNotifier} from './ToastNotifier';

interface ToastPlacement {
  setClearancePt: (clearancePt: number) => void;
  setIsAtTop: (isAtTop: boolean) => void;
}

const PlacementContext = createContext<ToastPlacement | null>(null);

function useToastPlacement(): ToastPlacement {
  return useRequiredContext(PlacementContext, 'PlacementContext');
}

/** Keeps toasts `clearancePt` above the bottom of the safe area. */
export function useToastClearance(clearancePt: number): void {
  const {setClearancePt} = useToastPlacement();
  useEffect(() => setClearancePt(clearancePt), [clearancePt, setClearancePt]);
}

/** Moves toasts to the top of the screen, where they cannot cover a sheet's buttons. */
export function useToastsAtTop(isAtTop: boolean): void {
  const {setIsAtTop} = useToastPlacement();
  useEffect(() => setIsAtTop(isAtTop), [isAtTop, setIsAtTop]);
}

/** Draws the current toast above `children` while their screen is visible. */
export function ToastHost({children}: {children: ReactNode}): ReactElement {
  const toast = useStoreSelector(selectToast);
  const isScreenVisible = useIsScreenVisible();
  const insets = useSafeAreaInsets();
  const [clearancePt, setClearancePt] = useState(0);
  const [isAtTop, setIsAtTop] = useState(false);
  const placement = useMemo(() => ({setClearancePt, setIsAtTop}), []);
  const position = isAtTop
    ? {top: insets.top + spacing.xs}
    : {bottom: insets.bottom + clearancePt + spacing.md};
  return (
    <PlacementContext value={placement}>
      {children}
      {toast && isScreenVisible && (
        <View style={[styles.area, position]}>
          <ToastNotifier key={toast.message} toast={toast} />
        </View>
      )}
    </PlacementContext>
  );
}

const styles = StyleSheet.create({
  area: {position: 'absolute', left: spacing.screen, right: spacing.screen},
});
