import type { CheckReport } from '../../domain/restore/verify/stored-check';
import { describeReport } from './describe-verification';

const CLEAN_REPORT: CheckReport = {
  kind: 'quick',
  finishedAtMs: 0,
  checkedItemCount: 100,
  damagedItemCount: 0,
  repairableItemCount: 0,
  invalidRecordCount: 0,
  recoveredPaths: [],
};

test.each([
  ['before any check', null],
  ['after a check that found none', CLEAN_REPORT],
])('asks for a check when a download finds damage %s', (_, report) => {
  expect(describeReport(report, true).message).toMatch(/Run a check to repair them/);
});
