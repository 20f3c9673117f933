import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {IconButton} from '../../components/IconButton';
import {TextButton} from '../../components/TextButton';
import {hasLargeText} from '../../helpers/hasLargeText';
import {messages} from './messages';

/** With large text it is an icon, which leaves room for the title beside it. */
export function ChangeWorksButton({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const {formatMessage} = useIntl();
  const buttonProps = {
    accessibilityLabel: formatMessage(messages.changeWorks),
    onPress,
  };
  return hasLargeText() ? (
    <IconButton {...buttonProps} icon="edit" edge="end" color="accent" />
  ) : (
    <TextButton {...buttonProps} label={formatMessage(messages.change)} />
  );
}
