import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {Text} from '../../components/Text';
import {TextButton} from '../../components/TextButton';
import {commonMessages} from '../../i18n/commonMessages';
import {useBackButton} from '../../navigation/useBackButton';
import {messages} from './messages';

export interface HeaderLabels {
  /** The photo's number in its batch, from 1. */
  position?: {number: number; count: number};
  saveLabel?: string;
}

interface EditorHeaderProps extends HeaderLabels {
  isSaving?: boolean;
  /** Without it, Save is disabled. */
  onSave?: () => void;
  /** Also handles Android's back button. */
  onCancel: () => void;
}

export function EditorHeader({
  position,
  saveLabel,
  isSaving = false,
  onSave,
  onCancel,
}: EditorHeaderProps): ReactElement {
  const {formatMessage} = useIntl();
  useBackButton(() => {
    if (!isSaving) {
      onCancel();
    }
  });

  return (
    <Header
      leading={
        <TextButton
          label={formatMessage(commonMessages.cancel)}
          color="text"
          isDisabled={isSaving}
          onPress={onCancel}
        />
      }
      title={
        <>
          {formatMessage(messages.title)}
          {position && position.count > 1 && (
            <Text variant="bodyLarge" color="textSecondary">
              {' '}
              {formatMessage(messages.position, position)}
            </Text>
          )}
        </>
      }
      trailing={
        <Button
          size="small"
          label={saveLabel ?? formatMessage(commonMessages.save)}
          isBusy={isSaving}
          isDisabled={!onSave}
          onPress={() => onSave?.()}
        />
      }
    />
  );
}
