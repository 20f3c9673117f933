import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {PAPER_NAMES} from '../../studio/documents/paper';
import {FieldFrame} from '../forms/FieldFrame';
import {SegmentedControl} from '../SegmentedControl';
import {messages} from './messages';
import {useDocumentDefaults} from './useDocumentDefaults';

/** Sets the paper size of all new documents. */
export function PaperControl(): ReactElement {
  const {formatMessage} = useIntl();
  const [{paper}, updateDefaults] = useDocumentDefaults();
  const label = formatMessage(messages.paper);
  return (
    <FieldFrame label={label}>
      <SegmentedControl
        accessibilityLabel={label}
        options={PAPER_NAMES.map(value => ({
          value,
          label: formatMessage(messages[value]),
        }))}
        value={paper}
        onChange={value => updateDefaults({paper: value})}
      />
    </FieldFrame>
  );
}
