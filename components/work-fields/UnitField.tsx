import {useField} from 'formik';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {StyleProp, ViewStyle} from 'react-native';
import {LENGTH_UNITS, type LengthUnit} from '../../catalog/types';
import {radii, spacing} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';
import {unitMessages} from '../../i18n/workMessages';
import {FieldFrame} from '../forms/FieldFrame';
import {Icon} from '../Icon';
import {useDialogs} from '../sheets/useDialogs';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {fieldMessages, messages} from './messages';

export function UnitField({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const {chooseOption} = useDialogs();
  const [{value}, , {setValue}] = useField<LengthUnit>('unit');
  const label = formatMessage(fieldMessages.unit);

  async function chooseUnit(): Promise<void> {
    const chosenUnit = await chooseOption({
      title: label,
      selectedValue: value,
      options: LENGTH_UNITS.map(unit => ({
        value: unit,
        label: formatMessage(unitMessages[unit]),
      })),
    });
    if (chosenUnit) {
      await setValue(chosenUnit);
    }
  }

  return (
    <FieldFrame label={label} style={style}>
      <Touchable
        aria-label={formatMessage(messages.unitValue, {
          unit: formatMessage(unitMessages[value]),
        })}
        onPress={chooseUnit}
        style={styles.box}>
        <Text variant="bodyLarge">{value}</Text>
        <Icon name="down" size={16} />
      </Touchable>
    </FieldFrame>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  box: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
}));
