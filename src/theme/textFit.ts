import { MIN_FONT_SIZE } from './tokens';

export const LINE_HEIGHT_RATIO = 1.25;

interface TextBox {
  width: number;
  height: number;
}

/** Upper estimates of Poppins Bold advance widths, in em. */
function estimateCharacterWidth(character: string): number {
  if (character === ' ') return 0.25;
  if ("ilj.,:·!'".includes(character)) return 0.31;
  if ('tfr1I()'.includes(character)) return 0.44;
  if ('mwMW#'.includes(character)) return character === '#' ? 0.9 : 1.04;
  return character === character.toLowerCase() ? 0.66 : 0.74;
}

function estimateTextWidth(text: string): number {
  return [...text].reduce((width, character) => width + estimateCharacterWidth(character), 0);
}

/** Returns Infinity when one word is wider than `maxWidth`. */
function countLines(wordWidths: readonly number[], maxWidth: number): number {
  let lineCount = 0;
  let remainingWidth = 0;
  for (const wordWidth of wordWidths) {
    if (wordWidth > maxWidth) return Infinity;
    if (wordWidth > remainingWidth) {
      lineCount += 1;
      remainingWidth = maxWidth;
    }
    remainingWidth -= wordWidth + estimateCharacterWidth(' ');
  }
  return lineCount;
}

/**
 * Returns the largest font size at which the wrapped `text` fits the box, and the height that it takes.
 * It needs no layout pass, so the text has its final size in the first frame.
 */
export function fitText(
  text: string,
  box: TextBox,
  maxFontSize: number,
): { fontSize: number; height: number } {
  const paragraphs = text
    .split('\n')
    .map((paragraph) => paragraph.split(' ').filter(Boolean).map(estimateTextWidth));
  const measureHeight = (fontSize: number) =>
    paragraphs.reduce(
      (lineCount, wordWidths) => lineCount + countLines(wordWidths, box.width / fontSize),
      0,
    ) * Math.round(fontSize * LINE_HEIGHT_RATIO);
  let fontSize = Math.max(MIN_FONT_SIZE, Math.floor(maxFontSize));
  while (fontSize > MIN_FONT_SIZE && measureHeight(fontSize) > box.height) fontSize -= 1;
  return { fontSize, height: measureHeight(fontSize) };
}

/** Like `fitText`, but starts a new line after the match of `breakPattern` where that takes no more room. */
export function fitTextWithBreak(text: string, breakPattern: RegExp, box: TextBox, maxFontSize: number) {
  const brokenText = text.replace(breakPattern, '$&\n');
  const flowing = fitText(text, box, maxFontSize);
  const broken = fitText(brokenText, box, maxFontSize);
  const isFree = broken.height <= flowing.height && broken.fontSize >= flowing.fontSize;
  return isFree ? { ...broken, text: brokenText } : { ...flowing, text };
}
