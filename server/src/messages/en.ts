export const en = {
  labels: {
    amount: 'Amount',
    commission: 'Commission',
    dateTime: 'Date and time',
    operator: 'Operator',
    package: 'Package',
    phone: 'Phone',
    product: 'Product',
    providerRef: 'Operator reference',
    reason: 'Reason',
    reference: 'Reference',
    status: 'Status',
    target: 'Number or reference',
    terminal: 'Terminal',
    transactionId: 'Transaction ID',
  },
  saleTypes: { topup: 'Top-up', package: 'Package', payment: 'Service payment' },
  saleStatuses: {
    pending: 'PENDING',
    confirmed: 'CONFIRMED',
    failed: 'NOT COMPLETED',
    reversed: 'REVERSED',
  },
  failureReasons: {
    rejected: 'The operator rejected the sale',
    timed_out: 'The operator did not answer within 10 minutes',
  },
  lateNotice: {
    title: 'A failed sale was delivered after all',
    formatBody: (sale: { amount: string; target: string; soldAt: string }) =>
      `The operator has now confirmed the sale of ${sale.amount} to ${sale.target} ` +
      `(${sale.soldAt}), which had failed and been returned to your balance. Your distributor may ` +
      'charge it. If you gave the customer their cash back, tell support.',
  },
  mail: {
    codeSubject: 'Your Point Sale Top Up code',
    codePurposes: {
      registration: 'register your terminal',
      new_device: 'sign in on a new phone',
      pin_reset: 'set a new PIN',
    },
    formatCodeBody: (code: string, purpose: string) =>
      `Your code is ${code}\n\nType it in the app to ${purpose}. It works once, for 10 minutes.\n` +
      'Never give it to anyone, not even support. If you did not ask for it, ignore this message.',
    formatDeletionMail: (request: { terminalId: string; storeName: string }) => ({
      subject: `Data deletion request from terminal ${request.terminalId}`,
      text:
        `${request.storeName} (terminal ${request.terminalId}) has asked for its data to be ` +
        'deleted.\n\nSettle its balance and commission, then complete the request:\n' +
        `npm run admin -- complete-deletion ${request.terminalId}`,
    }),
    formatLateMail: (sale: { id: string; terminalId: string; amount: string }) => ({
      subject: `Late confirmation at terminal ${sale.terminalId}`,
      text:
        `The gateway confirmed a sale of ${sale.amount} at terminal ${sale.terminalId} after it ` +
        'had failed and been refunded. No money has moved.\n\nAsk the store whether it kept the ' +
        `customer's cash. To charge the sale:\nnpm run admin -- charge-late ${sale.id}`,
    }),
  },
};
