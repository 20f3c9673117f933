import type {IntlShape} from 'react-intl';
import type {AccessibilityActionInfo} from 'react-native';
import {commonMessages} from '../i18n/commonMessages';

const MOVE_ACTION_NAMES = [
  'moveLeft',
  'moveRight',
  'moveUp',
  'moveDown',
] as const;

/** Returns the screen reader actions of an element that can be adjusted and moved along both axes. */
export function getMoveActions(
  formatMessage: IntlShape['formatMessage'],
): AccessibilityActionInfo[] {
  return [
    {name: 'increment'},
    {name: 'decrement'},
    ...MOVE_ACTION_NAMES.map(name => ({
      name,
      label: formatMessage(commonMessages[name]),
    })),
  ];
}
