import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {PresetFields} from '../../catalog/types';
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
  const {chooseOption} = useDialogs();
  const {showToast} = useToasts();
  const runWithStudio = useStudioGate();
  const {data: presets = []} = useListPresetsQuery();
  const label = intl.formatMessage(messages.apply);

  async function choosePreset(): Promise<void> {
    if (presets.length === 0) {
      showToast({
        tone: 'info',
        message: intl.formatMessage(messages.noPresets),
      });
      return;
    }
    const chosenFields = await chooseOption({
      title: label,
      options: presets.map(({name, fields}) => ({
        value: fields,
        label: name,
        description: describePreset(intl, fields),
      })),
    });
    if (chosenFields) {
      onApply(chosenFields);
    }
  }

  return (
    <Chip
      label={label}
      trailingIcon="down"
      onPress={() => runWithStudio(choosePreset)}
    />
  );
}
