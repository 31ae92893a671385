import type { Page } from '@playwright/test';

import { MAX_WORD_LENGTH } from '@/styles/wordWidth';

/** Returns each visible word that has letters on two lines, with the start of its text. */
export function findSplitWords(page: Page) {
  return page.evaluate(maxWordLength => {
    const range = document.createRange();
    function countLines(node: Text, start: number, length: number) {
      range.setStart(node, start);
      range.setEnd(node, start + length);
      const rectangles = [...range.getClientRects()].filter(({ width }) => width > 0);
      return new Set(rectangles.map(({ top }) => Math.round(top))).size;
    }

    const splitWords: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      if (countLines(node, 0, node.length) > 1) {
        const text = node.data.replace(/[^\s-]+/g, token =>
          token.length > maxWordLength ? ' '.repeat(token.length) : token
        );
        for (const { 0: word, index } of text.matchAll(/[\p{L}\p{M}\p{N}’]+/gu)) {
          if (countLines(node, index, word.length) > 1) {
            splitWords.push(`"${word}" in "${node.data.slice(0, 80)}"`);
          }
        }
      }
    }
    return splitWords;
  }, MAX_WORD_LENGTH);
}
