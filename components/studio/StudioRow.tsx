import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {useGetStudioStatusQuery} from '../../store/entitlement';
import {isEntitled} from '../../studio/entitlement/entitlement';
import {Icon} from '../Icon';
import {RowContent, type RowContentProps} from '../lists/RowContent';
import {Touchable} from '../Touchable';
import {messages} from './messages';
import {useStudioGate} from './useStudioGate';

interface StudioRowProps extends Omit<RowContentProps, 'trailing'> {
  /** Without Studio, this runs only after a purchase on the Paywall. */
  onPress: () => unknown;
}

/** A row for a `ListGroup` that leads to a Studio feature. It shows a lock to a user without Studio. */
export function StudioRow({onPress, ...content}: StudioRowProps): ReactElement {
  const {formatMessage} = useIntl();
  const {data: status} = useGetStudioStatusQuery();
  const runWithStudio = useStudioGate();
  const isLocked = status !== undefined && !isEntitled(status);
  return (
    <Touchable
      accessibilityHint={isLocked ? formatMessage(messages.locked) : undefined}
      onPress={() => runWithStudio(onPress)}>
      <RowContent
        {...content}
        trailing={
          <Icon
            name={isLocked ? 'lock' : 'next'}
            size={16}
            color="textSecondary"
          />
        }
      />
    </Touchable>
  );
}
