import {useRef, type ReactElement, type ReactNode} from 'react';
import {
  PixelRatio,
  View,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {Screen} from '../../components/Screen';
import {DocumentsIllustration} from '../../components/studio/DocumentsIllustration';

interface PaywallLayoutProps {
  header: ReactNode;
  /** The benefits and the plans. */
  children: ReactNode;
  /** The outcome of the last purchase or restore. */
  notice: ReactElement | null;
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
  notice,
  purchaseControls,
}: PaywallLayoutProps): ReactElement {
  const scaledHeight = useSafeAreaFrame().height / PixelRatio.getFontScale();
  const hasFooter = scaledHeight >= MIN_HEIGHT_FOR_FOOTER_PT;
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToNotice({nativeEvent}: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({y: nativeEvent.layout.y});
  }

  return (
    <Screen
      header={header}
      scrollViewRef={scrollViewRef}
      footer={
        hasFooter && (
          <>
            {notice}
            {purchaseControls}
          </>
        )
      }>
      {scaledHeight >= MIN_HEIGHT_FOR_ILLUSTRATION_PT && (
        <DocumentsIllustration />
      )}
      {children}
      {!hasFooter && notice && <View onLayout={scrollToNotice}>{notice}</View>}
      {!hasFooter && purchaseControls}
    </Screen>
  );
}
