import {useFormikContext} from 'formik';
import {useMemo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {convertLength, formatEnteredDimensions} from '../../catalog/captions';
import type {WorkDetails} from '../../catalog/works/workDetails';
import {Banner} from '../../components/Banner';
import {useDocumentDefaults} from '../../components/documents/useDocumentDefaults';
import {FieldFrame} from '../../components/forms/FieldFrame';
import {ToggleField} from '../../components/forms/ToggleField';
import {ListGroup} from '../../components/lists/ListGroup';
import {OptionCard} from '../../components/OptionCard';
import {
  countLabels,
  LABEL_SHEET_NAMES,
  LABEL_SHEETS,
  suggestLargerSheet,
  type LabelSheet,
  type LabelSheetName,
} from '../../studio/documents/labelSheets';
import {countLabelPages} from '../../studio/documents/templates/labels';
import {CopyCountField} from './CopyCountField';
import {limitStartIndex, type DocumentFormValues} from './formValues';
import {LabelGrid} from './LabelGrid';
import {messages} from './messages';

/** Each size is in the unit that the packet states. */
function formatLabelSize({paper, labelMm}: LabelSheet): string {
  const unit = paper === 'letter' ? 'in' : 'mm';
  const stepsPerUnit = unit === 'in' ? 8 : 10;
  const [height, width] = [labelMm.height, labelMm.width].map(
    lengthMm =>
      Math.round(convertLength(lengthMm, 'mm', unit) * stepsPerUnit) /
      stepsPerUnit,
  );
  return formatEnteredDimensions({height, width, depth: null, unit});
}

export function LabelFields({works}: {works: WorkDetails[]}): ReactElement {
  const {formatMessage} = useIntl();
  const {values, setFieldValue} = useFormikContext<DocumentFormValues>();
  const [{paper, sheetNames}, updateDefaults] = useDocumentDefaults();
  const sheetName = sheetNames[paper];
  const startIndex = limitStartIndex(values.startIndex, sheetName);
  const labelCount = works.length * values.copyCount;
  const pageCount = countLabelPages(works.length, {
    ...values,
    sheetName,
    startIndex,
  });
  const largerSheetName = useMemo(
    () =>
      suggestLargerSheet(
        sheetName,
        works.map(({work}) => work),
      ),
    [sheetName, works],
  );

  function chooseSheet(name: LabelSheetName): void {
    updateDefaults({sheetNames: {...sheetNames, [paper]: name}});
  }

  return (
    <>
      <FieldFrame label={formatMessage(messages.labelSheet)}>
        {LABEL_SHEET_NAMES.filter(
          name => LABEL_SHEETS[name].paper === paper,
        ).map(name => (
          <OptionCard
            key={name}
            title={formatMessage(messages.sheetName, {name})}
            description={formatMessage(messages.sheetDescription, {
              count: countLabels(LABEL_SHEETS[name]),
              size: formatLabelSize(LABEL_SHEETS[name]),
            })}
            isSelected={name === sheetName}
            onPress={() => chooseSheet(name)}
          />
        ))}
      </FieldFrame>
      {largerSheetName && (
        <Banner
          icon="warning"
          iconColor="warning"
          title={formatMessage(messages.denseCodeTitle)}
          description={formatMessage(messages.denseCodeDescription, {
            name: largerSheetName,
          })}
          action={{
            label: formatMessage(messages.switchSheet, {name: largerSheetName}),
            onPress: () => chooseSheet(largerSheetName),
          }}
        />
      )}
      <ListGroup
        footnote={formatMessage(messages.labelTotal, {labelCount, pageCount})}>
        <CopyCountField />
        <ToggleField
          name="includesCutLines"
          label={formatMessage(messages.cutLines)}
          description={formatMessage(messages.cutLinesDescription)}
        />
      </ListGroup>
      <FieldFrame
        label={formatMessage(messages.startPosition)}
        hint={formatMessage(messages.startPositionHint)}>
        <LabelGrid
          sheet={LABEL_SHEETS[sheetName]}
          startIndex={startIndex}
          labelCount={labelCount}
          onChange={index => setFieldValue('startIndex', index)}
        />
      </FieldFrame>
    </>
  );
}
