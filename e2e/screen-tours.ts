import { PIN, WRONG_PIN } from '../server/test/api-client';
import { API_REQUESTS } from './fixtures';

export async function createSalesHistory(system, store) {
  const { database } = system;
  const ids = database.productIds;
  const orders = [
    { target: '2224108823', amount: '100.00', operator_id: ids.COLIBRI },
    { target: '5518824410', amount: '50.00', type: 'package', package_id: ids['AURA-WEEK'] },
    { target: '004471820935', amount: '386.40', type: 'payment', operator_id: ids.LUZ },
    { target: '2227654321', amount: '200.00', operator_id: ids.BRISA },
    { target: '2223019957', amount: '120.00', operator_id: ids.NOPAL },
  ];
  for (const [index, order] of orders.entries()) {
    await database.ageSale(
      (await store.completeSale(order)).id,
      `${orders.length - 1 - index} days`,
    );
  }
  await database.query(
    `insert into notifications (title, body, kind) values
     ('Maintenance on Sunday', 'Aura takes no top-ups from 1:00 to 3:00.', 'notice'),
     ('Earn 7% on Nopal Cel', 'On every top-up and package.', 'announcement')`,
  );
}

/** Each tour calls `inspectScreen` at every screen that it reaches. `text` holds the app's strings. */
export const TOURS = {
  async access({ app, text, inspectScreen, store, system }) {
    await inspectScreen('sign-in', text.access.welcome);
    await app.tapButtons(text.access.forgotPin);
    await inspectScreen('forgot-pin', text.access.pinRule);
    await app.tapButtons(text.common.back, text.access.registerLink);
    await inspectScreen('register', text.access.storeName);
    await app.tapButtons(text.access.register);
    await inspectScreen('register-errors', text.fieldErrors.name_required);

    await app.tapButtons(text.common.back);
    await system.database.query(
      `select set_store_status($1, 'pending'), set_store_email($1, 'owner@store.example')`,
      store.terminalId,
    );
    await app.expectText(text.access.welcome);
    await signIn(app, text, store);
    await inspectScreen('code', 'o***@store.example');
    await app.fillFields({ [text.access.code]: system.getMailedCode('owner@store.example') });
    await app.tapButtons(text.access.signIn);
    await inspectScreen('pending-store', text.access.pendingTitle);
    await system.database.query(`select set_store_status($1, 'disabled')`, store.terminalId);
    await app.restartApp();
    await inspectScreen('disabled-store', text.access.disabledMessage);
  },

  async selling({ app, text, inspectScreen, store, system }) {
    async function enterTopUp(phone) {
      await app.tapButtons(text.sale.types.topup);
      await app.selectOption('Aura');
      await app.fillFields({ [text.sell.phone]: phone, [text.sell.repeatPhone]: phone });
      await app.selectOption('$50.00');
    }
    async function sendSale(pin) {
      await app.fillFields({ PIN: pin });
      await app.tapButtons(text.confirm.send);
    }
    system.gateway.setReplies('2225551111', { submit: 'ACCEPTED' });
    system.gateway.setReplies('2225550000', { submit: 'REJECTED' });

    await signIn(app, text, store);
    await inspectScreen('home', 'Earn 7%');
    await enterTopUp('222 123 4567');
    await inspectScreen('top-up', text.sell.recent);
    await app.tapButtons(text.sell.continue);
    await inspectScreen('confirm', text.confirm.balanceAfter);
    await sendSale(WRONG_PIN);
    await inspectScreen('confirm-error', text.problems.wrong_pin_other.replace('{{count}}', '4'));
    await sendSale(PIN);
    await app.expectText('OP-884120');
    await inspectScreen('result', '$4,093.60');
    await app.tapButtons(text.receipt.title);
    await inspectScreen('receipt', '******4567');

    await app.tapButtons(text.common.back, text.result.newSale);
    await enterTopUp('222 555 0000');
    await app.tapButtons(text.sell.continue);
    await sendSale(PIN);
    await inspectScreen('result-failed', text.result.correct);
    await app.tapButtons(text.result.newSale);
    await enterTopUp('222 555 1111');
    await app.tapButtons(text.sell.continue);
    await sendSale(PIN);
    await inspectScreen('processing', text.result.pendingTitle);
    await app.tapButtons(text.result.newSale);
    await inspectScreen('home-pending', text.home.openSales);
    await enterTopUp('222 555 1111');
    await app.tapButtons(text.sell.continue);
    await inspectScreen('confirm-duplicate', text.confirm.sellAnyway);
  },

  async products({ app, text, inspectScreen, store, page }) {
    await signIn(app, text, store);
    await app.tapButtons(text.sale.types.package);
    await app.selectOption('Aura');
    await app.selectOption(/Aura Week/);
    await inspectScreen('package', 'Aura Month');
    await app.tapButtons(text.common.back, text.operatorBalance.title);
    await app.selectOption('Aura');
    await inspectScreen('operator-balance', '$48,210.55');
    await app.tapButtons(text.common.back, text.sale.types.payment, text.sell.scan);
    await inspectScreen('scanner', text.sell.scanHint);
    await app.tapButtons(text.common.close);
    await app.selectOption('Luz del Valle');
    await app.fillFields({ [text.sell.reference]: '0012345678' });
    await inspectScreen('payment', text.sell.fetchAmount);
    await app.tapButtons(text.sell.fetchAmount);
    await inspectScreen('confirm-bill', text.confirm.balanceAfter);

    await page.route(API_REQUESTS, (route) => route.abort());
    await app.fillFields({ PIN });
    await app.tapButtons(text.confirm.send);
    await inspectScreen('result-unknown', text.result.unknownTitle);
    await app.tapButtons(text.result.newSale);
    await inspectScreen('home-offline', text.home.openSales);
    await app.tapButtons(text.assistant.title);
    await inspectScreen('offline', text.common.offlineMessage);
  },

  async records({ app, text, inspectScreen, store }) {
    await signIn(app, text, store);
    await app.tapButtons(text.statement.title);
    await inspectScreen('statement', '-$120.00');
    await app.tapButtons(text.common.back, text.dayClose.title);
    await inspectScreen('day-close', '$386.40');
    await app.tapButtons(text.common.back, text.history.title);
    await inspectScreen('history', '222 301 9957');
    await app.tapButtons(text.history.date);
    await inspectScreen('history-dates', text.history.datePresets.week);
    await app.tapButtons(text.common.close);
    await app.fillFields({ [text.history.search]: '999' });
    await inspectScreen('history-no-match', text.history.noMatchTitle);
    await app.tapButtons(text.history.clearFilters, /222 301 9957/);
    await inspectScreen('sale-detail', 'OP-884120');
    await app.tapButtons(text.support.reportProblem);
    await inspectScreen('report-problem', text.support.reportHint);
  },

  async help({ app, text, inspectScreen, store }) {
    await signIn(app, text, store);
    await app.tapButtons(/Earn 7%/);
    await inspectScreen('notifications', 'Maintenance on Sunday');
    await app.tapButtons(text.common.back, text.assistant.title);
    await inspectScreen('assistant-empty', text.assistant.emptyTitle);
    await app.tapButtons(text.assistant.suggestions.totals);
    await inspectScreen('assistant', '$120.00');
    await app.tapButtons(text.common.back, text.support.title);
    await inspectScreen('support', text.support.heading);
    await app.tapButtons(text.common.back, text.settings.title);
    await inspectScreen('settings', text.settings.signOut);
    await app.tapButtons(text.settings.changePin);
    await inspectScreen('change-pin', text.settings.changePinHint);
    await app.tapButtons(text.common.back, new RegExp(text.settings.lowBalance));
    await inspectScreen('low-balance', text.settings.lowBalanceHint);
    await app.tapButtons(text.common.back, text.deletion.title);
    await inspectScreen('deletion', text.deletion.keptMessage);
  },
};

async function signIn(app, text, store) {
  await app.fillFields({ [text.access.terminalId]: store.terminalId, PIN });
  await app.tapButtons(text.access.signIn);
}
