import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Header} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {hasLargeText} from '../../../helpers/hasLargeText';
import {commonMessages} from '../../../i18n/commonMessages';
import {useBackButton} from '../../../navigation/useBackButton';

interface StepHeaderProps {
  title?: string;
  trailing?: ReactNode;
  onBack: () => void;
}

/** Its button and Android's back button return to the previous step, instead of closing the screen. */
export function StepHeader({
  title,
  trailing,
  onBack,
}: StepHeaderProps): ReactElement {
  const {formatMessage} = useIntl();
  useBackButton(onBack);
  return (
    <Header
      leading={
        <IconButton
          icon="back"
          edge="start"
          accessibilityLabel={formatMessage(commonMessages.back)}
          onPress={onBack}
        />
      }
      // Large text would leave room for only a few of its letters.
      title={hasLargeText() ? undefined : title}
      trailing={trailing}
    />
  );
}
