import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {Work} from '../../catalog/types';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useToasts} from '../../components/toasts/useToasts';
import {useRestoreWork} from '../../components/works/useRestoreWork';
import {messages} from './messages';

export function TrashedWork({work}: {work: Work}): ReactElement {
  const {formatMessage} = useIntl();
  const {showError} = useToasts();
  const restoreWork = useRestoreWork();
  return (
    <Screen>
      <EmptyState
        title={formatMessage(messages.trashedTitle)}
        description={formatMessage(messages.trashedDescription, {
          title: work.title,
        })}>
        <Button
          label={formatMessage(messages.restore)}
          onPress={() => restoreWork(work.id).catch(showError)}
        />
      </EmptyState>
    </Screen>
  );
}
