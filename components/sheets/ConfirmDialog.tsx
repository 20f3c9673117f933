import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {Button} from '../Button';
import {SheetTitle, type SheetTitleProps} from './SheetTitle';

export interface ConfirmRequest extends SheetTitleProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmRequest {
  onClose: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  description,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <>
      <SheetTitle title={title} description={description} />
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onClose(true)}
        />
        <Button
          label={cancelLabel ?? formatMessage(commonMessages.cancel)}
          variant="secondary"
          onPress={() => onClose(false)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: spacing.sm, marginTop: spacing.sm},
});
