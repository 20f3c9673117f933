import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {PresetFields} from '../../catalog/types';
import {useNavigation} from '../../navigation/useNavigation';
import {useListPresetsQuery} from '../../store/presets';
import {Chip} from '../Chip';
import {useDialogs} from '../sheets/useDialogs';
import {useStudioGate} from '../studio/useStudioGate';
import {useToasts} from '../toasts/useToasts';
import {describePreset} from './describePreset';
import {messages} from './messages';

export function ApplyPresetChip({
  onApply,
}: {
  onApply: (fields: PresetFields) => void;
}): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {chooseOption} = useDialogs();
  const {openScreen} = useNavigation();
  const {showError} = useToasts();
  const runWithStudio = useStudioGate();
  const {refetch: reloadPresets} = useListPresetsQuery();
  const label = formatMessage(messages.apply);

  function applyNewPreset(): void {
    openScreen('PresetForm', {preset: {name: '', fields: {}}, onSave: onApply});
  }

  async function choosePreset(): Promise<void> {
    const presets = await reloadPresets().unwrap();
    const applyChoice = await chooseOption({
      title: label,
      description:
        presets.length === 0 ? formatMessage(messages.purpose) : undefined,
      options: [
        ...presets.map(({name, fields}) => ({
          value: () => onApply(fields),
          icon: 'tag' as const,
          label: name,
          description: describePreset(intl, fields),
        })),
        {
          value: applyNewPreset,
          icon: 'plus',
          label: formatMessage(messages.newPreset),
        },
      ],
    });
    applyChoice?.();
  }

  return (
    <Chip
      label={label}
      trailingIcon="down"
      onPress={() => runWithStudio(() => choosePreset().catch(showError))}
    />
  );
}
