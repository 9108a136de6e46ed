import { readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { expect, signedOutTest as test } from './fixtures';
import { findClippedText, reportLargeFontScale, simulateLargeText } from './large-text';
import { createSalesHistory, TOURS } from './screen-tours';

test.use({ storeOptions: { balance: '5000.00' } });

const VARIANTS = [
  { language: 'en', colorScheme: 'light', hasLargeText: false },
  { language: 'es', colorScheme: 'dark', hasLargeText: false },
  { language: 'en', colorScheme: 'dark', hasLargeText: true },
  { language: 'es', colorScheme: 'light', hasLargeText: true },
];

for (const { language, colorScheme, hasLargeText } of VARIANTS) {
  const variantName = `${language}-${colorScheme}${hasLargeText ? '-large' : ''}`;
  const text = JSON.parse(
    readFileSync(new URL(`../app/src/i18n/${language}.json`, import.meta.url)),
  );

  test.describe(variantName, () => {
    test.use({ locale: language, colorScheme });

    for (const [tourName, runTour] of Object.entries(TOURS)) {
      test(`the ${tourName} screens are accessible and whole`, async ({
        app,
        page,
        store,
        system,
      }) => {
        test.slow();
        await createSalesHistory(system, store);
        if (hasLargeText) await reportLargeFontScale(page);

        async function inspectScreen(screenName, expectedText) {
          await app.expectText(expectedText);
          if (hasLargeText) await page.evaluate(simulateLargeText);
          await page.screenshot({
            path: `test-results/screens/${variantName}/${screenName}.png`,
            animations: 'disabled',
          });
          expect.soft(await page.evaluate(findClippedText), screenName).toEqual([]);
          if (hasLargeText) return;

          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          const seriousViolations = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
          expect.soft(seriousViolations, screenName).toEqual([]);
        }
        await runTour({ app, text, inspectScreen, page, store, system });
      });
    }
  });
}
