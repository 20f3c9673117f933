import type {ReactElement} from 'react';
import {useIntl, type IntlShape} from 'react-intl';
import type {PresetFields} from '../../catalog/types';
import {EMPTY_WORK_FIELDS} from '../../catalog/works/workFieldsSchema';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/lists/ListRow';
import {formatWorkFields} from '../../components/sync/formatWorkFields';
import {Text} from '../../components/Text';
import {useToasts} from '../../components/toasts/useToasts';
import {useResolveConflictMutation} from '../../store/sync';
import type {CatalogRecord} from '../../sync/recordConversion';
import type {ReplacedEdit} from '../../sync/review/listReplacedEdits';
import {messages} from './messages';

export function ReplacedEditRow({
  conflictId,
  loser,
  winner,
}: ReplacedEdit): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {showError} = useToasts();
  const [resolveConflict] = useResolveConflictMutation();
  const name = getRecordName(loser);
  const title = formatMessage(
    loser.type === 'stage' && name === ''
      ? messages.unnamedStage
      : messages[loser.type],
    {name},
  );
  const values = formatRecordValues(intl, loser);
  return (
    <ListRow
      title={title}
      description={describeWinner(intl, name, winner)}
      trailing={
        <IconButton
          icon="close"
          edge="end"
          color="textSecondary"
          accessibilityLabel={formatMessage(messages.dismissEdit, {title})}
          onPress={() =>
            resolveConflict({conflictId, choice: 'keepCurrent'})
              .unwrap()
              .catch(showError)
          }
        />
      }>
      {values !== '' && (
        <Text selectable variant="caption">
          {values}
        </Text>
      )}
    </ListRow>
  );
}

function getRecordName({type, data}: CatalogRecord): string {
  switch (type) {
    case 'work':
      return data?.title ?? '';
    case 'stage':
      return data?.label ?? '';
    case 'collection':
    case 'preset':
      return data?.name ?? '';
    case 'certificate':
      return data?.serial ?? '';
    default:
      return '';
  }
}

function describeWinner(
  {formatMessage}: IntlShape,
  loserName: string,
  winner: CatalogRecord | undefined,
): string {
  if (winner?.data === null) {
    return formatMessage(messages.nowDeleted);
  }
  const name = winner && getRecordName(winner);
  return name && name !== loserName
    ? formatMessage(messages.nowNamed, {name})
    : formatMessage(messages.nowChanged);
}

/** Returns the values that the record's name does not show. */
function formatRecordValues(
  intl: IntlShape,
  {type, data}: CatalogRecord,
): string {
  switch (type) {
    case 'work':
      return formatFilledFields(intl, {...data, title: ''});
    case 'preset':
      return formatFilledFields(intl, {...data?.fields});
    case 'stage':
      return intl.formatDate(data?.capturedAt, {
        year: 'numeric',
        month: 'short',
        day: 'numeric',
      });
    default:
      return '';
  }
}

function formatFilledFields(intl: IntlShape, fields: PresetFields): string {
  const defaults = formatWorkFields(intl, EMPTY_WORK_FIELDS);
  return formatWorkFields(intl, {...EMPTY_WORK_FIELDS, ...fields})
    .filter(({text}, index) => text !== defaults[index].text)
    .map(({label, text}) => `${label}: ${text}`)
    .join('\n');
}
