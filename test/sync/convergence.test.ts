import fc from 'fast-check';

import { createTombstone } from '../../src/domain/records';
import { runSchedule, scheduleArbitrary } from './run-schedule';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 40);
const TIMEOUT_MS_PER_SCHEDULE = 5_000;

/** Returns the versions that may be final, given every version of one record that users wrote. */
function listAcceptableVersions(versions, deletedDocumentIds) {
  const { type } = versions[0];
  const resolvedVersions = versions.map((version) =>
    deletedDocumentIds.has(version.documentId) ? { type, ...createTombstone(type, version) } : version,
  );
  const tombstones = resolvedVersions.filter((version) => version.deleted);
  if (tombstones.length > 0 && (type === 'Document' || type === 'PageImage')) return tombstones;
  const latestTime = Math.max(...versions.map((version) => version.updatedAt));
  return resolvedVersions.filter((version) => version.updatedAt === latestTime);
}

function expectLatestEditsAndDeletions(rows, userVersions) {
  const deletedDocumentIds = new Set(
    userVersions.filter(({ type, deleted }) => type === 'Document' && deleted).map(({ id }) => id),
  );
  for (const id of new Set(userVersions.map((version) => version.id))) {
    const versions = userVersions.filter((version) => version.id === id);
    expect(listAcceptableVersions(versions, deletedDocumentIds)).toContainEqual(
      rows.find((row) => row.id === id),
    );
  }
}

function expectImagesOfLivePagesOnly({ rows, images }, cloudImageCount) {
  const pages = rows.filter(({ type, deleted }) => type === 'PageImage' && !deleted);
  expect(images).toEqual(
    Object.fromEntries(pages.map(({ id, fileName }) => [fileName, `image of page ${id}`])),
  );
  expect(cloudImageCount).toBe(pages.length);
}

it(
  'converges on three devices to the latest edits, whatever the schedule of edits and faults',
  async () => {
    await fc.assert(
      fc.asyncProperty(scheduleArbitrary, async (schedule) => {
        const { libraries, userVersions, queuedIds, cloudImageCount } = await runSchedule(schedule);

        expect(libraries.slice(1)).toEqual([libraries[0], libraries[0]]);
        expectLatestEditsAndDeletions(libraries[0].rows, userVersions);
        expectImagesOfLivePagesOnly(libraries[0], cloudImageCount);
        expect(queuedIds).toEqual([]);
      }),
      { numRuns: SCHEDULE_COUNT },
    );
  },
  SCHEDULE_COUNT * TIMEOUT_MS_PER_SCHEDULE,
);
