import type {ReactElement} from 'react';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {RowContent, type RowContentProps} from './RowContent';

interface ListRowProps extends RowContentProps {
  /** Makes the row a button, with a chevron unless `trailing` is given. */
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  onPress,
  isDisabled,
  ...content
}: ListRowProps): ReactElement {
  if (!onPress) {
    return <RowContent {...content} />;
  }
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()}>
      <RowContent
        trailing={<Icon name="next" size={16} color="textSecondary" />}
        {...content}
      />
    </Touchable>
  );
}
