import { expect } from '@playwright/test';

import { pressControls, test } from './appTest';

/** Plays the first speaking sentence, and records each highlighted word and each finished clip. */
async function playSentence(page) {
  await page.goto('/?learner=free&mode=speak&microphone=granted');
  await page.evaluate(() => {
    window.playbackLog = { highlightedWords: new Set(), finishedClipCount: 0 };
    const { play } = HTMLAudioElement.prototype;
    HTMLAudioElement.prototype.play = function () {
      this.addEventListener('ended', () => (window.playbackLog.finishedClipCount += 1));
      return play.call(this);
    };
    new MutationObserver(() => {
      const word = document.querySelector('[data-testid="highlighted-word"]');
      if (word) window.playbackLog.highlightedWords.add(word.textContent);
    }).observe(document.body, { subtree: true, attributes: true });
  });
  await pressControls(page, 'Learn new', 'Listen');
}

function pollHighlightCount(page) {
  return expect.poll(() => page.evaluate(() => window.playbackLog.highlightedWords.size));
}

test('a sentence plays from the server with highlighting', async ({ page }) => {
  await playSentence(page);
  await expect.poll(() => page.evaluate(() => window.playbackLog.finishedClipCount)).toBe(1);
  await pollHighlightCount(page).toBeGreaterThan(1);
});

test.describe('with the server stopped', () => {
  test.use({ allowedError: /ERR_CONNECTION_REFUSED/ });

  test('a sentence still plays with highlighting', async ({ page }) => {
    await page.route('**/audio/**', (route) => route.abort('connectionrefused'));
    await playSentence(page);
    await pollHighlightCount(page).toBeGreaterThan(1);
  });
});
