import type {ReactElement} from 'react';
import type {WorkTile} from '../../catalog/library/workTiles';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {WorkSummary} from '../../components/works/WorkSummary';
import {CheckMark} from './CheckMark';

interface WorkOptionProps {
  tile: WorkTile;
  /** Makes the row a check box. Without it, the row is a button. */
  isChecked?: boolean;
  onPress: () => void;
}

export function WorkOption({
  tile: {title, artist, year, inventoryNumber, thumbnail},
  isChecked,
  onPress,
}: WorkOptionProps): ReactElement {
  const isCheckBox = isChecked !== undefined;
  return (
    <Touchable
      role={isCheckBox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      onPress={onPress}>
      <WorkSummary
        image={thumbnail}
        title={title}
        details={[year, inventoryNumber ?? artist]}
        trailing={
          isCheckBox ? (
            <CheckMark isChecked={isChecked} />
          ) : (
            <Icon name="next" size={16} color="textSecondary" />
          )
        }
      />
    </Touchable>
  );
}
