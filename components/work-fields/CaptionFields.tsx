import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {FieldRow, getColumnStyle} from '../forms/FieldRow';
import {TextField} from '../forms/TextField';
import {TextRow} from '../forms/TextRow';
import {DimensionFields} from './DimensionFields';
import {FieldSuggestions} from './FieldSuggestions';
import {fieldMessages} from './messages';
import {YearField} from './YearField';

/** Artist, year, medium and dimensions. */
export function CaptionFields(): ReactElement {
  const {formatMessage} = useIntl();
  const [lastFocusedName, setLastFocusedName] = useState<'artist' | 'medium'>();
  return (
    <>
      <FieldRow names={['artist', 'year']}>
        <TextField
          name="artist"
          label={formatMessage(fieldMessages.artist)}
          hidesErrorText
          autoCapitalize="words"
          autoCorrect={false}
          onFocus={() => setLastFocusedName('artist')}
          style={getColumnStyle(180, 8)}
        />
        <YearField />
      </FieldRow>
      {lastFocusedName === 'artist' && <FieldSuggestions name="artist" />}
      <TextRow
        name="medium"
        label={formatMessage(fieldMessages.medium)}
        onFocus={() => setLastFocusedName('medium')}
      />
      {lastFocusedName === 'medium' && <FieldSuggestions name="medium" />}
      <DimensionFields />
    </>
  );
}
