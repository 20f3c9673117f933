import type {Size} from '../../../imaging/types';
import type {DocumentImage} from '../types';
import type {ImageElement, PageElement, Rectangle} from './elements';

/** A horizontal band that is never split between pages. `y` of its elements counts from its top. */
export interface Block {
  height: number;
  elements: PageElement[];
}

export type Column = Pick<Rectangle, 'x' | 'width'>;

export function createGap(height: number): Block {
  return {height, elements: []};
}

export function getCenteredColumn(page: Size, width: number): Column {
  return {x: (page.width - width) / 2, width};
}

export function positionBlock(block: Block, y: number): PageElement[] {
  return block.elements.map(element => ({...element, y: element.y + y}));
}

export function stackBlocks(blocks: Block[]): Block {
  const stack = createGap(0);
  for (const block of blocks) {
    stack.elements.push(...positionBlock(block, stack.height));
    stack.height += block.height;
  }
  return stack;
}

/** Joins blocks that occupy different columns, with their tops aligned. */
export function joinColumns(blocks: Block[]): Block {
  return {
    height: Math.max(...blocks.map(block => block.height)),
    elements: blocks.flatMap(block => block.elements),
  };
}

/** Stacks `blocks` into one block per page. A gap that falls on a page break is dropped. */
export function paginateBlocks(blocks: Block[], pageHeight: number): Block[] {
  const pages: Block[][] = [[]];
  let usedHeight = 0;
  for (const block of blocks) {
    if (usedHeight + block.height > pageHeight && block.elements.length > 0) {
      pages.push([]);
      usedHeight = 0;
    }
    pages[pages.length - 1].push(block);
    usedHeight += block.height;
  }
  return pages.map(stackBlocks);
}

/** Scales the uncropped image to fit `column` and `maxHeight`, and centers it. */
export function createImageBlock(
  image: DocumentImage | null,
  column: Column,
  maxHeight: number,
): Block & {elements: ImageElement[]} {
  if (!image) {
    return {height: 0, elements: []};
  }
  const scale = Math.min(
    column.width / image.widthPx,
    maxHeight / image.heightPx,
  );
  const width = image.widthPx * scale;
  const height = image.heightPx * scale;
  const x = column.x + (column.width - width) / 2;
  return {height, elements: [{type: 'image', image, x, y: 0, width, height}]};
}
