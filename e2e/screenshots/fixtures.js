import { test as appTest } from '../support/fixtures';

const theme = process.env.SCREENSHOT_THEME ?? 'light';
const language = process.env.SCREENSHOT_LANGUAGE ?? 'en';
const width = Number(process.env.SCREENSHOT_WIDTH ?? 390);
const OUTPUT_DIRECTORY = `screenshots/${theme}-${language}-${width}`;
const LAYOUT_DELAY_MS = 300;

export const test = appTest.extend({
  appearance: { language, theme },
  locale: language === 'ar' ? 'ar-EG' : language,
  viewport: { width, height: Math.round((width * 844) / 390) },

  captureScreen: async ({ page }, provide) => {
    await provide(async (name) => {
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
    });
  },
});
