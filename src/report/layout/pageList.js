import {BLOCK_GAP} from './metrics';

/**
 * Collects blocks into pages of a fixed body height. A block is an object whose
 * one key names its template, and each has BLOCK_GAP above it.
 */
export function createPageList({firstBodyHeight, bodyHeight}) {
  const pages = [[]];
  let remainingHeight = firstBodyHeight;

  const getFreeHeight = () => remainingHeight - BLOCK_GAP;

  function startPage() {
    if (pages.at(-1).length > 0) {
      pages.push([]);
      remainingHeight = bodyHeight;
    }
  }

  /** Starts a page unless a block of `height` fits on the current one. */
  function reserveHeight(height) {
    if (height > getFreeHeight()) {
      startPage();
    }
  }

  function addBlock(block, height) {
    reserveHeight(height);
    pages.at(-1).push(block);
    remainingHeight -= BLOCK_GAP + height;
  }

  return {pages, getFreeHeight, startPage, reserveHeight, addBlock};
}
