export const HANG = () => new Promise(() => undefined);

/**
 * A gateway that records its calls and confirms every sale. `setReplies` overrides that for one
 * target, with a status, the fields of a reply, or a function that returns either.
 */
export function createScriptedGateway() {
  const repliesByTarget = new Map();
  const submissions = [];
  const statusRequests = [];

  async function buildReply(clientRef, script = 'CONFIRMED') {
    const reply = typeof script === 'function' ? await script() : script;
    const fields = typeof reply === 'string' ? { status: reply } : reply;
    const providerRef = fields.status === 'CONFIRMED' ? 'OP-884120' : null;
    return { client_ref: clientRef, provider_ref: providerRef, ...fields };
  }

  const getSubmissions = (clientRef) => submissions.filter((sale) => sale.client_ref === clientRef);

  return {
    getSubmissions,
    countStatusRequests: (clientRef) => statusRequests.filter((each) => each === clientRef).length,
    setReplies(target, { submit, status = submit }) {
      repliesByTarget.set(target, { submit, status });
    },

    submitSale(sale) {
      submissions.push(sale);
      return buildReply(sale.client_ref, repliesByTarget.get(sale.target)?.submit);
    },
    getSaleStatus(clientRef) {
      statusRequests.push(clientRef);
      const [sale] = getSubmissions(clientRef);
      return buildReply(clientRef, sale ? repliesByTarget.get(sale.target)?.status : 'UNKNOWN');
    },
    async lookUpBill(_operatorCode, reference) {
      if (reference.endsWith('9999')) throw new Error('biller unreachable');
      if (reference.endsWith('0000')) return null;
      return { amount: '85.40', holder: 'Account holder 5678', due_date: '2027-02-15' };
    },
    async getOperatorBalance(operatorCode) {
      if (operatorCode === 'NOPAL') throw new Error('operator unreachable');
      return '48210.55';
    },
  };
}
