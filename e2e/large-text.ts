/** Reloads the app with a system font scale of 2. React Native for Web always reports 1. */
export async function reportLargeFontScale(page) {
  await page.route('**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1', 'fontScale:2');
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
  await page.reload();
}

/** In the page: scales text as Android does at 200%, with the caps of app/src/ui. */
export function simulateLargeText() {
  const maxScalesByFontSize = { 40: 1, 26: 1.4, 20: 1.7 };
  const elements = document.querySelectorAll(':is([dir], input, textarea):not([data-scaled])');
  for (const element of elements) {
    const isMonogramOrBadge =
      /^[\p{Lu}\d]{1,2}$/u.test(element.textContent) && element.parentElement.ariaHidden;
    if (isMonogramOrBadge) continue;
    const { fontSize, lineHeight } = getComputedStyle(element);
    const isInput = element.matches('input, textarea');
    const scale = isInput ? 1.5 : (maxScalesByFontSize[parseInt(fontSize)] ?? 2);
    element.style.fontSize = `${parseInt(fontSize) * scale}px`;
    element.style.lineHeight = `${parseInt(lineHeight) * scale}px`;
    element.dataset.scaled = 'true';
  }
}

/** In the page: lists text that runs off the side of the screen, or whose words are split across lines. */
export function findClippedText() {
  const isInSideScroller = (element) =>
    !!element &&
    (getComputedStyle(element).overflowX === 'auto' || isInSideScroller(element.parentElement));

  const clippedWords = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    for (const { 0: word, index } of node.data.matchAll(/[^\s-]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rectangles = [...range.getClientRects()];
      const isOffScreen = rectangles.some(({ left, right }) => left < 0 || right > innerWidth);
      if (rectangles.length > 1 || (isOffScreen && !isInSideScroller(node.parentElement))) {
        clippedWords.push(word);
      }
    }
  }
  return clippedWords;
}
