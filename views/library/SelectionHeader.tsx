import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {WorkQuery} from '../../catalog/library/listWorks';
import {Header} from '../../components/Header';
import {TextButton} from '../../components/TextButton';
import {useToasts} from '../../components/toasts/useToasts';
import {commonMessages} from '../../i18n/commonMessages';
import {useBackButton} from '../../navigation/useBackButton';
import {useListWorkIdsMutation} from '../../store/works';
import {messages} from './messages';

interface SelectionHeaderProps {
  query: WorkQuery;
  selectedCount: number;
  totalCount: number | undefined;
  onSelect: (workIds: string[]) => void;
  onDone: () => void;
}

export function SelectionHeader({
  query,
  selectedCount,
  totalCount,
  onSelect,
  onDone,
}: SelectionHeaderProps): ReactElement {
  const {formatMessage} = useIntl();
  const {showError} = useToasts();
  const [listWorkIds] = useListWorkIdsMutation();
  useBackButton(onDone);

  return (
    <Header
      leading={
        selectedCount > 0 && selectedCount === totalCount ? (
          <TextButton
            label={formatMessage(messages.selectNone)}
            onPress={() => onSelect([])}
          />
        ) : (
          <TextButton
            label={formatMessage(messages.selectAll)}
            onPress={() =>
              listWorkIds(query).unwrap().then(onSelect, showError)
            }
          />
        )
      }
      title={formatMessage(messages.selectedCount, {count: selectedCount})}
      trailing={
        <TextButton
          label={formatMessage(commonMessages.done)}
          align="right"
          onPress={onDone}
        />
      }
    />
  );
}
