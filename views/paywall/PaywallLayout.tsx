import type {ReactElement, ReactNode} from 'react';
import {PixelRatio} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {Screen} from '../../components/Screen';
import {DocumentsIllustration} from '../../components/studio/DocumentsIllustration';

interface PaywallLayoutProps {
  header: ReactNode;
  /** The benefits and the plans. */
  children: ReactNode;
  /** Subscribe with its terms. */
  purchaseControls: ReactNode;
}

const MIN_HEIGHT_FOR_ILLUSTRATION_PT = 760;
const MIN_HEIGHT_FOR_FOOTER_PT = 580;

/**
 * Never puts Subscribe ahead of the prices. A short display or large text first
 * drops the illustration, and then lets the purchase controls scroll after the plans.
 */
export function PaywallLayout({
  header,
  children,
  purchaseControls,
}: PaywallLayoutProps): ReactElement {
  const scaledHeight = useSafeAreaFrame().height / PixelRatio.getFontScale();
  const hasFooter = scaledHeight >= MIN_HEIGHT_FOR_FOOTER_PT;
  return (
    <Screen header={header} footer={hasFooter && purchaseControls}>
      {scaledHeight >= MIN_HEIGHT_FOR_ILLUSTRATION_PT && (
        <DocumentsIllustration />
      )}
      {children}
      {!hasFooter && purchaseControls}
    </Screen>
  );
}
