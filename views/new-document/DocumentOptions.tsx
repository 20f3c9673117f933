import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {WorkDetails} from '../../catalog/works/workDetails';
import {documentKindMessages} from '../../components/documents/messages';
import {PaperControl} from '../../components/documents/PaperControl';
import {ToggleField} from '../../components/forms/ToggleField';
import {ListGroup} from '../../components/lists/ListGroup';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import {WorkSummary} from '../../components/works/WorkSummary';
import type {DocumentKind} from '../../studio/documents/types';
import {BookletEditor} from './BookletEditor';
import {CertificateFields} from './CertificateFields';
import {ChangeWorksButton} from './ChangeWorksButton';
import {LabelFields} from './LabelFields';
import {messages} from './messages';
import {OptionsHeader} from './OptionsHeader';
import {SubmitButton} from './SubmitButton';
import {WorkChooser} from './WorkChooser';

export interface DocumentOptionsProps {
  kind: DocumentKind;
  /** At least one. */
  works: WorkDetails[];
  onChangeWorks: (workIds: string[]) => void;
}

/** Reads no form state itself, so typing does not render a booklet's rows again. */
export function DocumentOptions({
  kind,
  works,
  onChangeWorks,
}: DocumentOptionsProps): ReactElement {
  const {formatMessage} = useIntl();
  const [isChoosing, setIsChoosing] = useState(false);
  const [hasReordered, setHasReordered] = useState(false);

  if (isChoosing) {
    return (
      <WorkChooser
        kind={kind}
        initialWorkIds={works.map(({work}) => work.id)}
        onChoose={workIds => {
          onChangeWorks(workIds);
          setIsChoosing(false);
        }}
        onCancel={() => setIsChoosing(false)}
      />
    );
  }

  const frame = {
    header: <OptionsHeader hasReordered={hasReordered} />,
    footer: <SubmitButton kind={kind} />,
  };
  const changeButton = (
    <ChangeWorksButton onPress={() => setIsChoosing(true)} />
  );

  if (kind === 'booklet') {
    return (
      <Screen {...frame} layout="list">
        <BookletEditor
          works={works}
          changeButton={changeButton}
          onReorder={workIds => {
            setHasReordered(true);
            onChangeWorks(workIds);
          }}
        />
      </Screen>
    );
  }

  const [{work, currentVersion}] = works;
  const otherCount = works.length - 1;
  return (
    <Screen {...frame}>
      <ScreenTitle title={formatMessage(documentKindMessages[kind])} />
      <WorkSummary
        image={currentVersion}
        title={work.title}
        details={
          otherCount > 0
            ? [formatMessage(messages.otherWorks, {count: otherCount})]
            : [work.artist, work.year]
        }
        trailing={changeButton}
      />
      {kind === 'certificate' && <CertificateFields work={work} />}
      <PaperControl />
      {(kind === 'passport' || kind === 'specSheet') && (
        <ListGroup title={formatMessage(messages.include)}>
          <ToggleField
            name="includesPrice"
            label={formatMessage(messages.price, {count: works.length})}
          />
          <ToggleField
            name="includesNotes"
            label={formatMessage(messages.notes)}
            description={formatMessage(messages.notesDescription)}
          />
        </ListGroup>
      )}
      {(kind === 'passport' || kind === 'labels') && (
        <LabelFields works={works} />
      )}
    </Screen>
  );
}
