import type { Page } from '@playwright/test';

const BANNER_DURATION_MS = 5000;

export const LONGEST_NAME = 'Maximiliana Featherstonehaugh-Wolfeschlegelstein de la Cruz';
export const LONGEST_PROFILE = {
  role: 'Principal research engineer, evaluation and alignment tools',
  company: 'The International Institute for Applied Machine Intelligence',
  interests: [
    'Retrieval-augmented generation',
    'Evals',
    'تعلم الآلة',
    'Mechanistic interpretability',
  ],
  linkUrl: 'machine-learning-notes.maximiliana-featherstonehaugh.example.org/about',
};

/** Drops the timer that dismisses the badge banner, which a slow capture would otherwise miss. */
export function disableBannerTimeout(page: Page): Promise<void> {
  return page.evaluate((bannerDurationMs) => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (handler: () => void, delay = 0) =>
        delay !== bannerDurationMs && setTimeout(handler, delay),
    });
  }, BANNER_DURATION_MS);
}

/** This and every later reload start with an empty query cache. */
export async function reloadWithoutCache(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const cacheKeys = Object.keys(localStorage).filter((key) => key.startsWith('queryCache'));
    cacheKeys.forEach((key) => localStorage.removeItem(key));
  });
  await page.reload();
}
