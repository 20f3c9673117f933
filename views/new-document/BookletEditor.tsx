import {useState, type ReactElement, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import type {WorkDetails} from '../../catalog/works/workDetails';
import {documentKindMessages} from '../../components/documents/messages';
import {RowContent} from '../../components/lists/RowContent';
import {ReorderableList} from '../../components/reorderable-list/ReorderableList';
import {ScreenTitle} from '../../components/ScreenTitle';
import {SegmentedControl} from '../../components/SegmentedControl';
import {WorkSummary} from '../../components/works/WorkSummary';
import {commonMessages} from '../../i18n/commonMessages';
import {BookletFields} from './BookletFields';
import {messages} from './messages';

interface BookletEditorProps {
  works: WorkDetails[];
  /** Opens the work chooser. */
  changeButton: ReactNode;
  onReorder: (workIds: string[]) => void;
}

const TAB_NAMES = ['orderTab', 'textTab'] as const;

export function BookletEditor({
  works,
  changeButton,
  onReorder,
}: BookletEditorProps): ReactElement {
  const {formatMessage} = useIntl();
  const [tabName, setTabName] =
    useState<(typeof TAB_NAMES)[number]>('orderTab');
  const title = formatMessage(documentKindMessages.booklet);
  return (
    <ReorderableList
      items={tabName === 'orderTab' ? works : []}
      getKey={({work}) => work.id}
      getLabel={({work}) => work.title}
      renderItem={({work, currentVersion}) => (
        <WorkSummary
          image={currentVersion}
          title={work.title}
          details={[work.year, work.medium]}
        />
      )}
      onReorder={items => onReorder(items.map(({work}) => work.id))}
      header={
        <>
          <ScreenTitle title={title} />
          <SegmentedControl
            accessibilityLabel={title}
            options={TAB_NAMES.map(value => ({
              value,
              label: formatMessage(messages[value]),
            }))}
            value={tabName}
            onChange={setTabName}
          />
          {tabName === 'orderTab' ? (
            <RowContent
              title={formatMessage(commonMessages.workCount, {
                count: works.length,
              })}
              description={formatMessage(messages.pageOrderHint)}
              trailing={changeButton}
            />
          ) : (
            <BookletFields workCount={works.length} />
          )}
        </>
      }
    />
  );
}
