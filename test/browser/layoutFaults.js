/** Lists the text that is truncated, lies outside its container, or overlaps other text. */
export function findLayoutFaults(page) {
  return page.evaluate(collectFaults);
}

/** Runs in the page, so it can use nothing from this module. */
function collectFaults() {
  const TOLERANCE = 1.5;
  const root =
    document.querySelector("[role=dialog]") ?? document.getElementById("root");
  const faults = [];
  const lines = [];

  /** The part of each line box that glyphs cover. */
  function getLineBoxes(textNode) {
    const range = document.createRange();
    range.selectNodeContents(textNode);
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ left, right, top, bottom, height }) => ({
        left,
        right,
        top: top + height / 4,
        bottom: bottom - height / 4,
      }));
  }

  function isClipped(box, element) {
    let isInScrollView = false;
    for (
      let parent = element;
      parent !== document.body;
      parent = parent.parentElement
    ) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      isInScrollView ||= overflowY === "auto";
      if (
        overflowX === "visible" &&
        !parent.matches("[role=button], [data-testid*=half]")
      ) {
        continue;
      }
      const { left, right, top, bottom } = parent.getBoundingClientRect();
      const isOutsideX =
        box.left < left - TOLERANCE || box.right > right + TOLERANCE;
      const isOutsideY =
        box.top < top - TOLERANCE || box.bottom > bottom + TOLERANCE;
      if (isOutsideX || (isOutsideY && !isInScrollView)) {
        return true;
      }
    }
    return false;
  }

  function isOverlapping(a, b) {
    return (
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > TOLERANCE &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > TOLERANCE
    );
  }

  /** Scrolling content passes under headers and floating buttons by design. */
  function findScrollView(element) {
    return element === null || getComputedStyle(element).overflowY === "auto"
      ? element
      : findScrollView(element.parentElement);
  }

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement: element, data: text } = walker.currentNode;
    // Paper draws an input's label several times over, to animate it.
    if (
      !element.checkVisibility({ opacityProperty: true }) ||
      element.closest("[data-testid*=-label-]")
    ) {
      continue;
    }
    for (const box of getLineBoxes(walker.currentNode)) {
      const scrollView = findScrollView(element);
      const overlapped = lines.find(
        (line) =>
          line.element !== element &&
          line.scrollView === scrollView &&
          isOverlapping(line.box, box),
      );
      if (overlapped) {
        faults.push(`"${text}" overlaps "${overlapped.text}"`);
      }
      if (isClipped(box, element)) {
        faults.push(`"${text}" is clipped`);
      }
      lines.push({ element, scrollView, text, box });
    }
  }
  return faults;
}
