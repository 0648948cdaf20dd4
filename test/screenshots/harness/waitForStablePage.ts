import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 6;
/** A page that never stops changing, as during playback, is captured after this many frames. */
const MAX_FRAME_COUNT = 60;

/** Waits until fonts and visible images are loaded, and the DOM and animations have stopped. */
export async function waitForStablePage(page: Page): Promise<void> {
  await page.evaluate(
    async ([stableFrameCount, maxFrameCount]) => {
      await document.fonts.ready;
      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => (unchangedFrameCount = 0));
      observer.observe(document, {
        attributes: true,
        characterData: true,
        childList: true,
        subtree: true,
      });
      for (
        let index = 0;
        index < maxFrameCount && unchangedFrameCount < stableFrameCount;
        index++
      ) {
        await new Promise(requestAnimationFrame);
        const isLoading = Array.from(document.images).some(
          (image) =>
            !image.complete &&
            image.checkVisibility() &&
            image.getBoundingClientRect().top < innerHeight,
        );
        // A dialog's fade changes no node, and the dialog gets its role only when the fade ends.
        const isAnimating = document
          .getAnimations()
          .some(
            ({ playState, effect }) =>
              playState === 'running' && effect?.getTiming().iterations !== Infinity,
          );
        unchangedFrameCount = isLoading || isAnimating ? 0 : unchangedFrameCount + 1;
      }
      observer.disconnect();
    },
    [STABLE_FRAME_COUNT, MAX_FRAME_COUNT],
  );
}
