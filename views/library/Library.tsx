import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {messages} from './messages';
import {WorkBrowser} from './WorkBrowser';

export function Library(): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <WorkBrowser
      title={formatMessage(messages.title)}
      fixedCollectionId={null}
    />
  );
}
