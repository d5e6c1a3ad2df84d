import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildPage } from '../test/build-page';

const directory = mkdtempSync(path.join(tmpdir(), 'analyze-'));
const casesPath = path.join(directory, 'cases.jsonl');
const BILL_CASE = JSON.stringify({
  id: 'gas',
  pages: [buildPage('Gas Bill\nAmount Due: OMR 7.550\nDue Date: 28/01/2027')],
  expected: { fields: { due_date: '2027-01-28', amount: '9' } },
});

function runScript(name, fileContent, today = '2027-01-09') {
  writeFileSync(casesPath, fileContent);
  const args = ['--import', 'tsx', path.join(__dirname, `${name}.ts`), '--today', today, casesPath];
  return spawnSync(process.execPath, args, { encoding: 'utf8' });
}

afterAll(() => rmSync(directory, { recursive: true }));

describe('analyze with one invalid and one valid case', () => {
  const result = runScript('analyze', `{"id":"empty"}\n${BILL_CASE}\n`);

  it('prints the valid case', () => {
    expect(JSON.parse(result.stdout)).toMatchObject({
      id: 'gas',
      fields: { due_date: '2027-01-28', amount: '7.550', currency: 'OMR' },
      taskDates: ['2027-01-28'],
    });
  });

  it('fails and names the invalid line', () => {
    expect(result).toMatchObject({
      status: 1,
      stderr: `${casesPath}:1: A case must have either pages or images\n`,
    });
  });
});

it('rejects an impossible date for --today', () => {
  expect(runScript('analyze', BILL_CASE, '2027-02-30')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('--today must be a date'),
  });
});

it('evaluate prints the metrics and each miss', () => {
  expect(runScript('evaluate', BILL_CASE).stdout).toMatch(
    /fieldAccuracy +50\.0%[^]*miss gas: amount: expected 9, got 7\.550/,
  );
});
