import type { en } from './en';

export const es: typeof en = {
  labels: {
    amount: 'Monto',
    commission: 'Comisión',
    dateTime: 'Fecha y hora',
    operator: 'Operador',
    package: 'Paquete',
    phone: 'Teléfono',
    product: 'Producto',
    providerRef: 'Referencia del operador',
    reason: 'Motivo',
    reference: 'Referencia',
    status: 'Estado',
    target: 'Número o referencia',
    terminal: 'Terminal',
    transactionId: 'ID de transacción',
  },
  saleTypes: { topup: 'Recarga', package: 'Paquete', payment: 'Pago de servicio' },
  saleStatuses: {
    pending: 'PENDIENTE',
    confirmed: 'CONFIRMADA',
    failed: 'NO COMPLETADA',
    reversed: 'REVERTIDA',
  },
  failureReasons: {
    rejected: 'El operador rechazó la venta',
    timed_out: 'El operador no respondió en 10 minutos',
  },
  lateNotice: {
    title: 'Una venta fallida sí se entregó',
    formatBody: (sale) =>
      `El operador acaba de confirmar la venta de ${sale.amount} a ${sale.target} ` +
      `(${sale.soldAt}), que había fallado y se devolvió a tu saldo. Tu distribuidor puede ` +
      'cobrarla. Si le devolviste el efectivo al cliente, avisa a soporte.',
  },
  mail: {
    codeSubject: 'Tu código de Point Sale Top Up',
    codePurposes: {
      registration: 'registrar tu terminal',
      new_device: 'entrar desde un teléfono nuevo',
      pin_reset: 'crear un PIN nuevo',
    },
    formatCodeBody: (code, purpose) =>
      `Tu código es ${code}\n\nEscríbelo en la app para ${purpose}. Sirve una sola vez y vence en ` +
      '10 minutos.\nNo se lo des a nadie, ni siquiera a soporte. Si no lo pediste, ignora este mensaje.',
    formatDeletionMail: (request) => ({
      subject: `Solicitud de eliminación de datos de la terminal ${request.terminalId}`,
      text:
        `${request.storeName} (terminal ${request.terminalId}) pidió que se eliminen sus datos.\n\n` +
        'Liquida su saldo y su comisión, y después completa la solicitud:\n' +
        `npm run admin -- complete-deletion ${request.terminalId}`,
    }),
    formatLateMail: (sale) => ({
      subject: `Confirmación tardía en la terminal ${sale.terminalId}`,
      text:
        `El proveedor confirmó una venta de ${sale.amount} de la terminal ${sale.terminalId} que ya ` +
        'había fallado y se había reembolsado. No se movió dinero.\n\nPregunta a la tienda si ' +
        `conservó el efectivo del cliente. Para cobrar la venta:\nnpm run admin -- charge-late ${sale.id}`,
    }),
  },
};
