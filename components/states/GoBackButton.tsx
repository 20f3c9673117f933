import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {commonMessages} from '../../i18n/commonMessages';
import {useNavigation} from '../../navigation/useNavigation';
import {Button} from '../Button';

/** The action of an empty state whose screen has nothing left to offer. */
export function GoBackButton(): ReactElement {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  return (
    <Button
      label={formatMessage(commonMessages.goBack)}
      onPress={closeScreen}
    />
  );
}
