import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { createTestDeployment, splitTable } from '../test/deployment';

const { createSale, database, drop, getStore, runCommand } = await createTestDeployment();
afterAll(drop);

const createStore = () => database.authorizeTerminal({ balance: '100.00' });

describe('credit', () => {
  it.each([
    ['20,50', '120.50'],
    ['$1,500', '1600.00'],
    ['1.234,50 MXN', '1334.50'],
  ])('reads the amount %s', async (amount, expectedBalance) => {
    const terminalId = await createStore();
    await runCommand('credit', terminalId, amount, randomUUID());
    expect((await getStore(terminalId)).balance).toBe(expectedBalance);
  });

  it.each([
    ['10.000', 'is ambiguous'],
    ['-5', 'must be greater than zero'],
    ['1e2', 'is not a number'],
  ])('refuses the amount %s', async (amount, message) => {
    const { stderr } = await runCommand('credit', await createStore(), amount, randomUUID());
    expect(stderr).toContain(`amount '${amount}' ${message}`);
  });

  it('says that a repeated reference changed nothing', async () => {
    const terminalId = await createStore();
    await runCommand('credit', terminalId, '50', 'SLIP-1');
    expect((await runCommand('credit', terminalId, '50', 'slip-1')).stdout).toBe(
      `Nothing changed: reference 'slip-1' was already applied. The balance of ${terminalId} is 150.00 MXN.\n`,
    );
  });

  it('refuses a used reference with another amount', async () => {
    const terminalId = await createStore();
    await runCommand('credit', terminalId, '50', 'SLIP-2');
    const { stderr } = await runCommand('credit', terminalId, '500', 'SLIP-2');
    expect(stderr).toContain('already used for another store or amount');
  });
});

describe('correct', () => {
  it('deducts under the reference of the wrong credit', async () => {
    const terminalId = await createStore();
    await runCommand('credit', terminalId, '500', 'SLIP-3');
    const { stdout } = await runCommand('correct', terminalId, '450', 'SLIP-3');
    expect(stdout).toBe(`Deducted 450.00. The balance of ${terminalId} is 150.00 MXN.\n`);
  });

  it('refuses more than the balance', async () => {
    const { stderr } = await runCommand('correct', await createStore(), '101', randomUUID());
    expect(stderr).toBe('error: balance 100.00 does not cover 101.00\n');
  });
});

describe('ledger', () => {
  it('lists the entries newest first', async () => {
    const sale = await createSale({ amount: '20.00' });
    const { stdout } = await runCommand('ledger', sale.terminalId);
    expect(splitTable(stdout).map((row) => row.slice(1))).toEqual([
      ['Kind', 'Amount', 'Balance', 'Reference or sale ID'],
      ['sale', '-20.00', '80.00', sale.id],
      ['credit', '100.00', '100.00', sale.terminalId],
    ]);
  });

  it('says that --limit left entries out', async () => {
    const { terminalId } = await createSale();
    const { stdout, stderr } = await runCommand('ledger', terminalId, '--limit', '1');
    expect(stdout).not.toContain('credit');
    expect(stderr).toContain('There are older entries');
  });
});

describe('pay-commission', () => {
  it('prints the amount paid', async () => {
    const { terminalId } = await createSale();
    expect((await runCommand('pay-commission', terminalId)).stdout).toMatch(/Paid 1\.10.* 81\.10/);
  });

  it('says if none is due', async () => {
    const { stdout } = await runCommand('pay-commission', await createStore());
    expect(stdout).toContain('No commission is due');
  });
});
