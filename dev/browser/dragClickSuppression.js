const DRAG_THRESHOLD_PX = 10;

/** A mouse drag ends in a click, which would open the row that was swiped. */
export function suppressClickAfterDrag() {
  let startX = 0;

  function recordStart(event) {
    startX = event.clientX;
  }

  function filterClick(event) {
    // `detail` is 0 for a click from the keyboard or a script.
    if (
      event.detail > 0 &&
      Math.abs(event.clientX - startX) > DRAG_THRESHOLD_PX
    ) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', recordStart, {capture: true});
  window.addEventListener('click', filterClick, {capture: true});
}
