import { expect, test } from './fixtures';

const STORE_NAME = 'Doña Inés <b>& Hijos';

test.use({ storeOptions: { name: STORE_NAME }, colorScheme: 'dark' });

test.beforeEach(async ({ app }) => {
  await app.sellTopUp();
  await app.tapButtons('Receipt');
});

test('is shared as the text that the server issued', async ({ app, page, store }) => {
  await app.tapButtons('Share as text');
  const [sale] = await store.listSales();
  await expect(page.getByRole('dialog')).toContainText(
    (await store.getReceipt(sale)).rendered_text,
  );
});

test('is shared as an image that is whole and opaque white, in dark mode', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 320 });
  await app.tapButtons('Share as image');

  const image = await page.getByAltText('Shared image').evaluate(async (element) => {
    await element.decode();
    const { naturalWidth: width, naturalHeight: height } = element;
    const canvas = new OffscreenCanvas(width, height).getContext('2d');
    canvas.drawImage(element, 0, 0);
    const readPixel = (x, y) => [...canvas.getImageData(x, y, 1, 1).data];
    return { height, cornerChannels: [...readPixel(0, 0), ...readPixel(width - 1, height - 1)] };
  });
  expect(image.height).toBeGreaterThan(320);
  expect(new Set(image.cornerChannels)).toEqual(new Set([255]));
});

test('is printed within a 58 mm roll, with the name as text', async ({ app, page }) => {
  await app.tapButtons('Print');
  const paper = page.getByTitle('Paper').contentFrame();
  await expect(paper.getByRole('heading', { level: 1 })).toHaveText(STORE_NAME);
  const widthMm = await paper.locator('body').evaluate((body) => (body.scrollWidth / 96) * 25.4);
  expect(widthMm).toBeCloseTo(48, 0);
});
