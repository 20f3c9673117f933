import type {Locator} from '@playwright/test';
import type {Point} from '../imaging/types';

/** Presses the center of `target` and moves the mouse by `offset`. The caller releases the button. */
export async function startDrag(target: Locator, offset: Point): Promise<void> {
  const {mouse} = target.page();
  await target.hover();
  const {x, y, width, height} = await target.evaluate(element =>
    element.getBoundingClientRect().toJSON(),
  );
  await mouse.down();
  await mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, {
    steps: 8,
  });
}
