import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {PixelRatio} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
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

/** Fits both buttons, the title and a two-digit position at the default text size. */
const FULL_HEADER_WIDTH_PT = 350;

export function EditorHeader({
  position,
  saveLabel,
  isSaving = false,
  onSave,
  onCancel,
}: EditorHeaderProps): ReactElement {
  const {formatMessage} = useIntl();
  const displayWidth = useSafeAreaFrame().width;
  useBackButton(() => {
    if (!isSaving) {
      onCancel();
    }
  });

  function renderTitle(): ReactNode {
    const title = formatMessage(messages.title);
    if (!position || position.count === 1) {
      return title;
    }
    const positionText = formatMessage(messages.position, position);
    if (displayWidth < FULL_HEADER_WIDTH_PT * PixelRatio.getFontScale()) {
      return positionText;
    }
    return (
      <>
        {title}{' '}
        <Text variant="bodyLarge" color="textSecondary">
          {positionText}
        </Text>
      </>
    );
  }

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
      title={renderTitle()}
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
