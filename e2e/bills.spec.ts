import { expect, test } from './fixtures';

const BARCODE = '(415)7700000000019(8020)0012345678(3902)0000004550(96)20270215';

test.beforeEach(async ({ app }) => {
  await app.tapButtons('Service payment');
  await app.selectOption('Luz del Valle');
});

async function fetchAmountDue(app, reference) {
  await app.fillFields({ Reference: reference });
  await app.tapButtons('Fetch amount due');
}

test('acceptance 12: the fetched amount is filled in on Confirm', async ({ app, store }) => {
  await fetchAmountDue(app, '0012 3456-78');
  await app.expectScreen('Confirm');
  await app.expectText('$85.40');
  await app.expectDetail('Holder', 'Account holder 5678');
  await app.expectDetail('Due date', 'Feb 15, 2027');

  await app.sendSale();
  await app.expectStatus('Confirmed');
  expect(await store.listSales()).toMatchObject([{ target: '0012345678', amount: '85.40' }]);
});

test('an unknown reference is explained', async ({ app }) => {
  await fetchAmountDue(app, '12340000');
  await app.expectText("The biller doesn't know this reference");
});

test('the amount can be typed when the biller does not answer', async ({ app }) => {
  await fetchAmountDue(app, '12349999');
  await app.expectText('The operator is not answering');
  await app.fillFields({ Amount: '42' });
  await app.tapButtons('Continue');
  await app.expectText('$42.00');
});

test('a fetched amount is dropped when the biller changes', async ({ app }) => {
  await fetchAmountDue(app, '0012345678');
  await app.expectScreen('Confirm');
  await app.tapButtons('Back');
  await app.expectScreen('Service payment');
  await app.tapButtons('Back', 'Service payment');
  await expect(app.getField('Amount')).toHaveValue('85.40');
  await app.selectOption('Agua Clara');
  await expect(app.getField('Amount')).toHaveValue('');
});

const ENTRY_METHODS = {
  async scanned(app) {
    await app.tapButtons('Scan');
    await app.fillFields({ 'Camera stand-in': BARCODE });
    await app.getField('Camera stand-in').press('Enter');
  },
  async 'pasted with the button'(app, page) {
    await page.evaluate((text) => navigator.clipboard.writeText(text), BARCODE);
    await app.tapButtons('Paste');
  },
  'pasted into the field': (app) => app.fillFields({ Reference: BARCODE }),
};

for (const [method, enterBarcode] of Object.entries(ENTRY_METHODS)) {
  test(`a barcode that is ${method} fills the reference, amount and due date`, async ({
    app,
    page,
  }) => {
    await enterBarcode(app, page);
    await expect(app.getField('Reference')).toHaveValue('0012 3456 78');
    await expect(app.getField('Amount')).toHaveValue('45.50');
    await app.expectDetail('Due date', 'Feb 15, 2027');
  });
}

test('a wrong check digit stops the sale', async ({ app }) => {
  await app.fillFields({ Reference: BARCODE.replace('0019', '0018'), Amount: '45' });
  await app.tapButtons('Continue');
  await app.expectText('check digit is wrong');
  await app.expectScreen('Service payment');
});
