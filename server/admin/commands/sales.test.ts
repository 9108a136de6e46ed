import { afterAll, describe, expect, it } from 'vitest';
import { createTestDeployment } from '../test/deployment';

const { createSale, drop, runCommand } = await createTestDeployment();
afterAll(drop);

describe('reverse', () => {
  it('refunds a confirmed sale', async () => {
    const sale = await createSale({ amount: '20.00' });
    expect((await runCommand('reverse', sale.id, 'Wrong number')).stdout).toBe(
      `Reversed the sale of 20.00. The balance of ${sale.terminalId} is 100.00 MXN.\n`,
    );
  });

  it('refuses a pending sale', async () => {
    const sale = await createSale({ status: 'pending' });
    const { stderr } = await runCommand('reverse', sale.id, 'Wrong number');
    expect(stderr).toContain('only a confirmed one can be reversed');
  });
});

describe('late', () => {
  it('lists an uncharged sale with its local time', async () => {
    const sale = await createSale({ status: 'late', soldAt: '2027-01-08T02:30:00Z' });
    expect((await runCommand('late')).stdout).toContain(`${sale.id}  2027-01-07 20:30:00`);
  });

  it('lists a charged sale only with --all', async () => {
    const sale = await createSale({ status: 'late_charged' });
    expect((await runCommand('late')).stdout).not.toContain(sale.id);
    expect((await runCommand('late', '--all')).stdout).toContain(sale.id);
  });
});

describe('charge-late', () => {
  it('charges the store', async () => {
    const sale = await createSale({ status: 'late', amount: '20.00' });
    expect((await runCommand('charge-late', sale.id)).stdout).toBe(
      `Charged 20.00. The balance of ${sale.terminalId} is 80.00 MXN.\n`,
    );
  });

  it('refuses a second charge', async () => {
    const sale = await createSale({ status: 'late_charged' });
    expect((await runCommand('charge-late', sale.id)).stderr).toContain('already has');
  });
});
