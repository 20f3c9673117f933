import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/states/EmptyState';
import {useToasts} from '../../../components/toasts/useToasts';
import {useServices} from '../../../helpers/useServices';
import {commonMessages} from '../../../i18n/commonMessages';
import {useNavigation} from '../../../navigation/useNavigation';
import {messages} from '../messages';

interface ArUnavailableProps {
  cause: 'unsupported' | 'needsInstall' | 'checkFailed';
  onCheckAgain: () => void;
  onUsePhoto: () => void;
}

export function ArUnavailable({
  cause,
  onCheckAgain,
  onUsePhoto,
}: ArUnavailableProps): ReactElement {
  const {formatMessage} = useIntl();
  const {augmentedReality} = useServices();
  const {closeScreen} = useNavigation();
  const {showError} = useToasts();
  return (
    <EmptyState
      title={formatMessage(messages[`${cause}Title`])}
      description={formatMessage(messages[`${cause}Description`])}>
      {cause === 'needsInstall' && (
        <Button
          label={formatMessage(messages.install)}
          onPress={() =>
            augmentedReality.openInstallPage().then(onCheckAgain, showError)
          }
        />
      )}
      {cause === 'checkFailed' && (
        <Button
          label={formatMessage(commonMessages.retry)}
          onPress={onCheckAgain}
        />
      )}
      <Button
        label={formatMessage(messages.usePhoto)}
        variant={cause === 'unsupported' ? 'primary' : 'secondary'}
        onPress={onUsePhoto}
      />
      {cause === 'unsupported' && (
        <Button
          label={formatMessage(messages.backToWork)}
          variant="secondary"
          onPress={closeScreen}
        />
      )}
    </EmptyState>
  );
}
