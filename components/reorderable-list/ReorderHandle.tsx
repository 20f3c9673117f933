import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {GestureDetector, type PanGesture} from 'react-native-gesture-handler';
import type {SharedValue} from 'react-native-reanimated';
import {Icon} from '../Icon';
import {useDialogs} from '../sheets/useDialogs';
import {Touchable} from '../Touchable';
import {messages} from './messages';

interface ReorderHandleProps {
  label: string;
  index: number;
  count: number;
  gesture: PanGesture;
  /** True from the start of a drag until the row has settled. */
  isLifted: SharedValue<boolean>;
  onMove: (targetIndex: number) => void;
}

/** Starts a drag. A tap, or a screen reader's actions, moves the row without dragging. */
export function ReorderHandle({
  label,
  index,
  count,
  gesture,
  isLifted,
  onMove,
}: ReorderHandleProps): ReactElement {
  const {formatMessage} = useIntl();
  const {chooseOption} = useDialogs();
  const formatPosition = (rowIndex: number): string =>
    formatMessage(messages.position, {position: rowIndex + 1, count});
  const moves = [
    {value: 0, label: formatMessage(messages.first)},
    {value: index - 1, label: formatMessage(messages.up)},
    {value: index + 1, label: formatMessage(messages.down)},
    {value: count - 1, label: formatMessage(messages.last)},
  ].filter(({value}) => value !== index && value >= 0 && value < count);

  function moveRow(targetIndex: number | undefined): void {
    if (targetIndex !== undefined) {
      onMove(targetIndex);
      AccessibilityInfo.announceForAccessibility(formatPosition(targetIndex));
    }
  }

  async function chooseMove(): Promise<void> {
    // The release that ends a drag can also arrive as a press.
    if (!isLifted.get()) {
      moveRow(
        await chooseOption({
          title: label,
          description: formatPosition(index),
          options: moves,
        }),
      );
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Touchable
          aria-label={formatMessage(messages.handle, {label})}
          accessibilityHint={formatPosition(index)}
          accessibilityActions={moves.map(move => ({
            name: move.label,
            label: move.label,
          }))}
          onAccessibilityAction={({nativeEvent}) =>
            moveRow(
              moves.find(move => move.label === nativeEvent.actionName)?.value,
            )
          }
          disabled={count === 1}
          onPress={chooseMove}
          style={styles.handle}>
          <Icon name="reorder" color="textSecondary" />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {alignItems: 'flex-end', minHeight: 56},
});
