import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {convertLength} from '../../catalog/captions';
import {Text} from '../../components/Text';
import {type ExportedWork, getExportSize} from '../../exporting/renderWork';
import {messages} from './messages';

const PRINT_RESOLUTION_PPI = 300;

interface SizeSummaryProps {
  works: ExportedWork[];
  longEdgePx: number | null;
}

export function SizeSummary({
  works,
  longEdgePx,
}: SizeSummaryProps): ReactElement {
  const {formatMessage} = useIntl();

  function describeSize(): string {
    const [{work, currentVersion}] = works;
    if (works.length > 1 || !currentVersion) {
      return formatMessage(
        longEdgePx === null ? messages.originalSizes : messages.limitedSizes,
      );
    }
    const size = getExportSize(currentVersion, longEdgePx);
    const unit = work.unit === 'in' ? 'in' : 'cm';
    return formatMessage(messages.printSize, {
      ...size,
      printWidth: convertLength(size.width / PRINT_RESOLUTION_PPI, 'in', unit),
      unit,
      ppi: PRINT_RESOLUTION_PPI,
    });
  }

  return (
    <Text
      aria-live="polite"
      variant="caption"
      color="textSecondary"
      align="center">
      {describeSize()}
    </Text>
  );
}
