import { helpAssistant } from '../dev/stand-ins/help-assistant';
import { expect, test } from './fixtures';

async function askQuestion(app, question) {
  await app.tapButtons('Assistant');
  await app.fillFields({ 'Your question': question });
  await app.tapButtons('Send');
}

test.afterEach(({ system }) => {
  Object.assign(system.assistant, helpAssistant);
});

test('acceptance 11: asked to sell, it explains the steps and sells nothing', async ({
  app,
  store,
}) => {
  await askQuestion(app, 'Top up 222 123 4567 with 20');
  await app.expectText('On Home, tap Top-up');
  expect(await store.listSales()).toEqual([]);
});

test('the answer to a suggested question is still there after a restart', async ({
  app,
  store,
}) => {
  await store.completeSale({ amount: '20.00' });
  await app.tapButtons('Assistant', 'How much did I sell today?');
  await app.expectText('29 questions left today');
  await app.restartApp();
  await app.tapButtons('Assistant');
  await app.expectText('Today you have taken $20.00');
});

test('when it is unavailable, the question stays in the box', async ({ app, system }) => {
  system.assistant.answerQuestion = () => Promise.reject(new Error('model offline'));
  await askQuestion(app, 'Hello');
  await app.expectText('Assistant unavailable, try later');
  await expect(app.getField('Your question')).toHaveValue('Hello');
});
