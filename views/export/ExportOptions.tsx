import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useShareExport} from '../../components/export/useShareExport';
import {FieldFrame} from '../../components/forms/FieldFrame';
import {Icon} from '../../components/Icon';
import {OptionCard} from '../../components/OptionCard';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SheetTitle} from '../../components/sheets/SheetTitle';
import type {ExportFormat, ExportSettings} from '../../exporting/exportImages';
import type {ExportedWork} from '../../exporting/renderWork';
import {spacing} from '../../helpers/theme';
import {useNavigation} from '../../navigation/useNavigation';
import {useExportImagesMutation} from '../../store/exports';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectAllSettings, updateSettings} from '../../store/settings';
import {messages} from './messages';
import {SizeSummary} from './SizeSummary';

const FORMATS: ExportFormat[] = ['png', 'jpeg'];
const REDUCED_LONG_EDGES_PX = [4096, 2048];

interface ExportOptionsProps {
  works: ExportedWork[];
  offersSubmission: boolean;
}

export function ExportOptions({
  works,
  offersSubmission,
}: ExportOptionsProps): ReactElement {
  const {formatMessage} = useIntl();
  const {replaceScreen} = useNavigation();
  const dispatch = useStoreDispatch();
  const {exportSettings: settings} = useStoreSelector(selectAllSettings);
  const [exportImages] = useExportImagesMutation();
  const shareExport = useShareExport();
  const workIds = works.map(({work}) => work.id);

  function changeSettings(changes: Partial<ExportSettings>): void {
    dispatch(updateSettings({exportSettings: {...settings, ...changes}}));
  }

  const longEdgeLabel = formatMessage(messages.longEdge);
  const longEdgeOptions = [
    {value: null, label: formatMessage(messages.original)},
    ...REDUCED_LONG_EDGES_PX.map(longEdgePx => ({
      value: longEdgePx,
      label: formatMessage(messages.pixels, {longEdgePx}),
    })),
  ];

  return (
    <>
      <SheetTitle
        title={formatMessage(messages.title, {count: works.length})}
      />
      <View style={styles.cards}>
        <View
          role="radiogroup"
          aria-label={formatMessage(messages.format)}
          style={styles.cards}>
          {FORMATS.map(format => (
            <OptionCard
              key={format}
              title={formatMessage(messages[format])}
              description={formatMessage(messages[`${format}Description`])}
              isSelected={settings.format === format}
              onPress={() => changeSettings({format})}
            />
          ))}
        </View>
        {offersSubmission && (
          <OptionCard
            role="button"
            title={formatMessage(messages.submission)}
            description={formatMessage(messages.submissionDescription)}
            trailing={<Icon name="next" size={16} color="textSecondary" />}
            onPress={() => replaceScreen('Submission', {workIds})}
          />
        )}
      </View>
      <FieldFrame label={longEdgeLabel}>
        <SegmentedControl<number | null>
          accessibilityLabel={longEdgeLabel}
          options={longEdgeOptions}
          value={settings.longEdgePx}
          onChange={longEdgePx => changeSettings({longEdgePx})}
        />
      </FieldFrame>
      <SizeSummary works={works} longEdgePx={settings.longEdgePx} />
      <Button
        icon="share"
        label={formatMessage(messages.share)}
        onPress={() =>
          shareExport(control =>
            exportImages({workIds, settings, ...control}).unwrap(),
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({cards: {gap: spacing.sm}});
