/** Runs in the page: lists text that is cut off, split inside a word or off the screen, and targets that are too small. */
export function layoutFaults() {
  const faults = []
  const shown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[inert]')
  const swiped = (element) =>
    document.querySelector('[data-testid=row-delete]') && element.closest('[data-testid=exam-row]')

  function isCut(box, element) {
    // What is limited to a number of lines ends in an ellipsis.
    if (getComputedStyle(element).webkitLineClamp !== 'none') return false
    let scrolls = false
    for (let parent = element; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent)
      const frame = parent.getBoundingClientRect()
      if (overflowX !== 'visible' && (box.left < frame.left - 1 || box.right > frame.right + 1)) return true
      scrolls ||= overflowY === 'auto'
      if (!scrolls && overflowY !== 'visible' && (box.top < frame.top - 1 || box.bottom > frame.bottom + 1))
        return true
    }
    const own = element.closest('span:not(span span), h1, div').getBoundingClientRect()
    return box.right > own.right + 1
  }

  const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT)
  while (texts.nextNode()) {
    const node = texts.currentNode
    if (!shown(node.parentElement) || swiped(node.parentElement)) continue
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d]+(?:[.,]\d\d\b)?/gu)) {
      const range = new Range()
      range.setStart(node, index)
      range.setEnd(node, index + word.length)
      // WebKit gives a line's first word an empty piece at the end of the line before.
      const pieces = [...range.getClientRects()].filter(({ width }) => width > 0)
      if (pieces.some((piece) => isCut(piece, node.parentElement))) faults.push(`"${word}" is cut off`)
      // A long word may be wider than the screen, and a line of CSV has no spaces to wrap at.
      if (word.length <= 12 && !/,\S*,/.test(node.data) && pieces.length > 1)
        faults.push(`"${word}" is split`)
    }
  }

  const controls = 'input, textarea, [role=button], [role=radio], [role=switch], [role=tab], [role=menuitem]'
  for (const control of [...document.querySelectorAll(controls)].filter(shown)) {
    const { width, height } = control.getBoundingClientRect()
    if (Math.min(width, height) < 43.5) faults.push(`${control.dataset.testid} is ${width}×${height}`)
  }
  return faults
}
