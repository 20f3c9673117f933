import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import {ActionBar, type BarAction} from '../../components/ActionBar';
import {MAX_CONTENT_WIDTH_PT, spacing} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import type {Correction} from '../../imaging/types';
import {messages} from './messages';
import {hasChanges, type CorrectionHistory} from './useCorrectionHistory';

interface ToolLayoutProps {
  picture: ReactNode;
  /** The controls between the picture and the buttons. */
  children: ReactNode;
  history: CorrectionHistory;
  /** The buttons between Undo and Reset. */
  actions: BarAction[];
  /** Reset restores these, and leaves the other tools' values alone. */
  resetValues: Partial<Correction>;
}

const ACTION_WIDTH_PT = 74;
const MIN_PICTURE_HEIGHT_PT = 160;

/** The picture takes the room that the controls leave. With large text the controls scroll. */
export function ToolLayout({
  picture,
  children,
  history,
  actions,
  resetValues,
}: ToolLayoutProps): ReactElement {
  const {formatMessage} = useIntl();
  const undoAction: BarAction = {
    icon: 'undo',
    label: formatMessage(commonMessages.undo),
    isDisabled: !history.canUndo,
    onPress: history.undoStep,
  };
  const resetAction: BarAction = {
    icon: 'close',
    label: formatMessage(messages.reset),
    isDisabled: !hasChanges(history.correction, resetValues),
    onPress: () => history.applyChanges(resetValues),
  };
  const allActions = [undoAction, ...actions, resetAction];
  return (
    <>
      <View style={styles.picture}>{picture}</View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={styles.controls}>
        {children}
        <View
          style={[
            styles.actions,
            {width: allActions.length * ACTION_WIDTH_PT},
          ]}>
          <ActionBar actions={allActions} />
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  picture: {flexGrow: 1, flexBasis: MIN_PICTURE_HEIGHT_PT},
  panel: {flexGrow: 0},
  controls: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_PT,
    gap: spacing.md,
    paddingBottom: spacing.sm,
  },
  actions: {alignSelf: 'center', maxWidth: '100%'},
});
