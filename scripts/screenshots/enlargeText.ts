/** Runs in the page. Imitates the system's text size, which the preview cannot read. */
export function enlargeText(textScale: number): void {
  const selector = '[dir="auto"], [dir="auto"] span, input, textarea';
  const measurements = Array.from(
    document.querySelectorAll<HTMLElement>(selector),
  ).map(element => {
    const {fontFamily, fontSize, lineHeight} = getComputedStyle(element);
    return {element, fontFamily, fontSize, lineHeight};
  });
  for (const {element, fontFamily, fontSize, lineHeight} of measurements) {
    if (fontFamily.includes('Poppins') && !element.dataset.enlarged) {
      element.dataset.enlarged = 'true';
      element.style.fontSize = `calc(${fontSize} * ${textScale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${textScale})`;
    }
  }
}
