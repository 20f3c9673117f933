import {type ReactElement, useState} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {useShareExport} from '../../components/export/useShareExport';
import {RowContent} from '../../components/lists/RowContent';
import {ReorderableList} from '../../components/reorderable-list/ReorderableList';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import type {ExportedWork} from '../../exporting/renderWork';
import {planSubmission} from '../../exporting/submission/planSubmission';
import type {SubmissionSettings} from '../../exporting/submission/submissionSettings';
import {commonMessages} from '../../i18n/commonMessages';
import {useExportSubmissionMutation} from '../../store/exports';
import {useStoreSelector} from '../../store/hooks';
import {selectAllSettings} from '../../store/settings';
import {EntryRow} from './EntryRow';
import {messages} from './messages';
import {MissingFactsBanner} from './MissingFactsBanner';
import {PreviewStrip} from './PreviewStrip';
import {RuleFields} from './RuleFields';
import {RulesForm} from './RulesForm';
import {ShareButton} from './ShareButton';

function getWorkId({work}: ExportedWork): string {
  return work.id;
}

export function SubmissionEditor({
  works,
}: {
  works: ExportedWork[];
}): ReactElement {
  const {formatMessage} = useIntl();
  const {submissionSettings} = useStoreSelector(selectAllSettings);
  const [exportSubmission] = useExportSubmissionMutation();
  const shareExport = useShareExport();
  const [workIds, setWorkIds] = useState(() => works.map(getWorkId));

  const worksById = new Map(works.map(work => [getWorkId(work), work]));
  const orderedWorks = workIds.flatMap(workId => worksById.get(workId) ?? []);
  const entries = planSubmission(orderedWorks, submissionSettings);
  const undersizedCount = entries.filter(entry => entry.isUndersized).length;

  function shareSubmission(settings: SubmissionSettings): void {
    shareExport(control =>
      exportSubmission({workIds, settings, ...control}).unwrap(),
    );
  }

  const header = (
    <>
      <ScreenTitle
        title={formatMessage(messages.title)}
        detail={formatMessage(commonMessages.workCount, {
          count: entries.length,
        })}
        description={formatMessage(messages.description)}
      />
      <PreviewStrip entries={entries} padding={submissionSettings.padding} />
      <MissingFactsBanner
        works={orderedWorks.map(({work}) => work)}
        isAnonymous={submissionSettings.isAnonymous}
      />
      <RuleFields firstFileName={entries[0].fileName} />
      {undersizedCount > 0 && (
        <Banner
          icon="warning"
          iconColor="warning"
          title={formatMessage(messages.undersizedTitle, {
            count: undersizedCount,
            longEdgePx: submissionSettings.longEdgePx,
          })}
          description={formatMessage(messages.undersizedDescription)}
        />
      )}
      {entries.length > 1 && (
        <RowContent
          title={formatMessage(messages.order)}
          description={formatMessage(messages.orderDescription)}
        />
      )}
    </>
  );

  return (
    <RulesForm onSubmit={shareSubmission}>
      <Screen layout="list" footer={<ShareButton />}>
        <ReorderableList
          items={entries}
          getKey={getWorkId}
          getLabel={({work}) => work.title}
          renderItem={entry => <EntryRow entry={entry} />}
          onReorder={reorderedEntries =>
            setWorkIds(reorderedEntries.map(getWorkId))
          }
          header={header}
        />
      </Screen>
    </RulesForm>
  );
}
