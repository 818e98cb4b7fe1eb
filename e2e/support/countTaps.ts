import type { Page } from '@playwright/test';

/** The presses that `page` receives during `runSteps`. A filled field counts as one. */
export async function countTaps(page: Page, runSteps: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    for (const type of ['pointerdown', 'input']) {
      document.addEventListener(type, () => (state.tapCount += 1), { capture: true });
    }
    return state;
  });
  await runSteps();
  return counter.evaluate(({ tapCount }) => tapCount);
}
