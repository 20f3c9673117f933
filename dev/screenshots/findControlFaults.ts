import type {Locator} from '@playwright/test';
import {TOUCH_TARGET_PT} from '../../helpers/theme';

const CONTROL_SELECTOR = 'input, textarea, [tabindex="0"], [role=slider]';

/** Describes each control of `screen` that has no label or too small a touch target. */
export async function findControlFaults(screen: Locator): Promise<string[]> {
  const controls = await screen
    .locator(CONTROL_SELECTOR)
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(element => ({
        label: element.ariaLabel || element.innerText,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return controls
    .filter(
      ({label, width, height}) =>
        !label || Math.min(width, height) < TOUCH_TARGET_PT,
    )
    .map(
      ({label, width, height}) =>
        `control "${label}" measures ${width} × ${height} pt`,
    );
}
