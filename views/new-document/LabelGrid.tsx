import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {radii, spacing} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';
import type {LabelSheet} from '../../studio/documents/labelSheets';
import {messages} from './messages';

interface LabelGridProps {
  sheet: LabelSheet;
  startIndex: number;
  labelCount: number;
  onChange: (startIndex: number) => void;
}

/** A picture of the first sheet. It marks the labels that will print, and a tap moves their start. */
export function LabelGrid({
  sheet: {rowCount, columnCount},
  startIndex,
  labelCount,
  onChange,
}: LabelGridProps): ReactElement {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();

  function renderLabel(row: number, column: number): ReactElement {
    const index = row * columnCount + column;
    const isPrinted = index >= startIndex && index < startIndex + labelCount;
    return (
      <Touchable
        key={column}
        role="radio"
        aria-checked={index === startIndex}
        aria-label={formatMessage(messages.startAt, {
          row: row + 1,
          column: column + 1,
        })}
        onPress={() => onChange(index)}
        style={[
          styles.label,
          index < startIndex && styles.usedLabel,
          isPrinted && styles.printedLabel,
        ]}>
        {isPrinted && <Icon name="qr" size={20} color="background" />}
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" style={styles.sheet}>
      {Array.from({length: rowCount}, (_row, row) => (
        <View key={row} style={styles.row}>
          {Array.from({length: columnCount}, (_column, column) =>
            renderLabel(row, column),
          )}
        </View>
      ))}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  sheet: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.group,
    backgroundColor: colors.surface,
  },
  row: {flexDirection: 'row', gap: spacing.xs},
  label: {
    flex: 1,
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: 6,
    backgroundColor: colors.surfaceRaised,
  },
  usedLabel: {borderStyle: 'dashed', backgroundColor: colors.surface},
  printedLabel: {borderColor: colors.text, backgroundColor: colors.text},
}));
