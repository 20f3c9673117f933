import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import type {StageDetails} from '../../catalog/works/workDetails';
import {getColumnStyle} from '../../components/forms/FieldRow';
import {Icon} from '../../components/Icon';
import {useDialogs} from '../../components/sheets/useDialogs';
import {formatDay} from '../../components/stages/describeStage';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {radii, spacing} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';
import {messages} from './messages';

export interface NamedStage extends StageDetails {
  name: string;
}

interface StageChooserProps {
  side: string;
  stages: NamedStage[];
  value: NamedStage;
  onChange: (stage: NamedStage) => void;
}

const MIN_WIDTH_PT = 130;

export function StageChooser({
  side,
  stages,
  value,
  onChange,
}: StageChooserProps): ReactElement {
  const intl = useIntl();
  const styles = useThemedStyles();
  const {chooseOption} = useDialogs();

  async function chooseStage(): Promise<void> {
    const chosenStage = await chooseOption({
      title: side,
      selectedValue: value,
      options: stages.map(stage => ({
        value: stage,
        label: stage.name,
        description: formatDay(intl, stage.capturedAt),
      })),
    });
    if (chosenStage) {
      onChange(chosenStage);
    }
  }

  return (
    <Touchable
      aria-label={intl.formatMessage(messages.sideValue, {
        side,
        name: value.name,
      })}
      onPress={chooseStage}
      style={[styles.button, getColumnStyle(MIN_WIDTH_PT)]}>
      <View style={styles.texts}>
        <Text variant="action" numberOfLines={1}>
          {value.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatDay(intl, value.capturedAt)}
        </Text>
      </View>
      <Icon name="down" size={16} />
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  texts: {flex: 1},
}));
