import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {Skeleton} from '../../components/states/Skeleton';
import type {RouteParams} from '../../navigation/routes';
import {useNavigation} from '../../navigation/useNavigation';
import {MAX_DOCUMENT_WORK_COUNT} from '../../studio/documents/DocumentRequest';
import {DocumentForm} from './DocumentForm';
import {messages} from './messages';
import {useChosenWorks} from './useChosenWorks';
import {WorkChooser} from './WorkChooser';

/** Asks for the works unless `workIds` has them, and then for the document's options. */
export function NewDocument({
  kind,
  workIds: initialWorkIds,
}: RouteParams['NewDocument']): ReactElement {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const [workIds, setWorkIds] = useState(initialWorkIds);
  const {works, isCurrent, isError, reloadWorks} = useChosenWorks(workIds);

  if (workIds.length === 0 || workIds.length > MAX_DOCUMENT_WORK_COUNT) {
    return (
      <WorkChooser
        kind={kind}
        initialWorkIds={workIds}
        onChoose={setWorkIds}
        onCancel={closeScreen}
      />
    );
  }
  if (isError) {
    return (
      <Screen>
        <ErrorState onRetry={reloadWorks} />
      </Screen>
    );
  }
  if (works.length > 0) {
    return (
      <DocumentForm kind={kind} works={works} onChangeWorks={setWorkIds} />
    );
  }
  return (
    <Screen>
      {isCurrent ? (
        <EmptyState
          title={formatMessage(messages.missingWorksTitle)}
          description={formatMessage(messages.missingWorksDescription)}>
          <Button
            label={formatMessage(messages.chooseWork)}
            onPress={() => setWorkIds([])}
          />
        </EmptyState>
      ) : (
        <Skeleton heights={[40, 72, 72, 120]} />
      )}
    </Screen>
  );
}
