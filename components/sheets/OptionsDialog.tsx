import type {ReactElement} from 'react';
import {Icon} from '../Icon';
import type {IconName} from '../iconPaths';
import {ListGroup} from '../lists/ListGroup';
import {RowContent} from '../lists/RowContent';
import type {Option} from '../SegmentedControl';
import {Touchable} from '../Touchable';
import {SheetTitle, type SheetTitleProps} from './SheetTitle';

export interface DialogOption<Value> extends Option<Value> {
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

export interface OptionsRequest<Value> extends SheetTitleProps {
  options: DialogOption<Value>[];
  /** Makes the options radio buttons. Without it they are a menu of actions. */
  selectedValue?: Value;
}

interface OptionsDialogProps<Value> extends OptionsRequest<Value> {
  onClose: (value: Value) => void;
}

export function OptionsDialog<Value>({
  title,
  description,
  ...listProps
}: OptionsDialogProps<Value>): ReactElement {
  return (
    <>
      <SheetTitle
        title={title}
        description={description}
        maxTitleLineCount={3}
      />
      <OptionList {...listProps} />
    </>
  );
}

export function OptionList<Value>({
  options,
  selectedValue,
  onClose,
}: Omit<OptionsDialogProps<Value>, keyof SheetTitleProps>): ReactElement {
  const isMenu = selectedValue === undefined;
  return (
    <ListGroup>
      {options.map((option, index) => (
        <Touchable
          key={index}
          role={isMenu ? 'button' : 'radio'}
          aria-label={option.label}
          accessibilityHint={option.description}
          aria-checked={isMenu ? undefined : option.value === selectedValue}
          onPress={() => onClose(option.value)}>
          <RowContent
            title={option.label}
            titleColor={option.isDestructive ? 'danger' : 'text'}
            description={option.description}
            icon={option.icon}
            trailing={option.value === selectedValue && <Icon name="check" />}
          />
        </Touchable>
      ))}
    </ListGroup>
  );
}
