import fc from 'fast-check';

import { createInMemoryCloudAccount } from '../../dev/sync/in-memory-cloud-account';
import { findRecord } from '../../src/database/queries/records';
import { listOutboxIds } from '../../src/database/queries/sync-outbox';
import { RECORD_TYPES } from '../../src/domain/records';
import { MS_PER_DAY } from '../../src/domain/time';
import { syncNow } from '../../src/use-cases/sync/sync-now';
import { createDevice, listQueuedIds, readLibrary, restartDevice, syncInOrder } from './devices';
import { connectManualNetwork } from './manual-network';
import { RANDOM_EDITS } from './random-edits';

const CLOCK_JUMPS_MS = [-MS_PER_DAY, -1, 1, 2, 1000, MS_PER_DAY];

async function advanceSync({ device, network }, stepCount, lastOutcome) {
  void syncNow(device);
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    if (!(await network.advanceStep())) return;
  }
  await network.advanceStep(lastOutcome);
}

/** What can happen to one node, which is a device with its network. */
const RANDOM_EVENTS = {
  advanceSync: (node, choice) => advanceSync(node, choice % 10, 'deliver'),
  finishSync: (node) => advanceSync(node, Infinity, 'deliver'),
  dropMessage: (node, choice) => advanceSync(node, choice % 16, 'drop'),
  repeatRequest: (node, choice) => advanceSync(node, choice % 16, 'repeat'),
  setOffline: ({ network }, choice) => (network.isOffline = choice % 3 === 0),
  setDiskFull: ({ device }, choice) => device.fileSystem.limitWrites(choice % 3),
  skewClock: ({ device }, choice) => device.clock.advanceTime(CLOCK_JUMPS_MS[choice % CLOCK_JUMPS_MS.length]),
  expireTokens: ({ device }) => device.cloudStore.getAccount().expireChangeTokens(),
  restart(node) {
    node.device = restartDevice(node.device);
    node.network = connectManualNetwork(node.device.cloudStore);
  },
};

export const scheduleArbitrary = fc.array(
  fc.record({
    nodeIndex: fc.nat(2),
    action: fc.oneof(
      fc.constantFrom(...Object.keys(RANDOM_EDITS)),
      fc.constantFrom(...Object.keys(RANDOM_EVENTS)),
    ),
    choice: fc.nat(999),
  }),
  { maxLength: 40, size: 'max' },
);

function listQueuedVersions({ database }) {
  return RECORD_TYPES.flatMap((type) =>
    listOutboxIds(database, type).map((id) => ({ type, ...findRecord(database, type, id) })),
  );
}

/** Applies the edit and returns the versions that it wrote, which are the queued versions that are new. */
async function applyEdit(device, action, choice) {
  const previousVersions = listQueuedVersions(device);
  device.fileSystem.limitWrites(Infinity);
  await RANDOM_EDITS[action](device, choice);
  return listQueuedVersions(device).filter(
    ({ id, updatedAt }) =>
      !previousVersions.some((previous) => previous.id === id && previous.updatedAt === updatedAt),
  );
}

async function createThreeDevices() {
  const account = createInMemoryCloudAccount();
  Object.assign(account.limits, { pageSize: 4, requestRecordCount: 2 });
  const devices = [await createDevice(account), await createDevice(account), await createDevice(account)];
  // Sequential ids make a schedule reproducible.
  let idCount = 0;
  for (const device of devices) device.generateId = () => `id-${++idCount}`;
  return { account, devices };
}

/** Runs `schedule` on three devices that share two documents, then lets them sync without faults. */
export async function runSchedule(schedule) {
  const { account, devices: initialDevices } = await createThreeDevices();
  const userVersions = [
    ...(await applyEdit(initialDevices[0], 'createDocument')),
    ...(await applyEdit(initialDevices[0], 'createDocument')),
  ];
  await syncInOrder(...initialDevices);

  const nodes = initialDevices.map((device) => ({
    device,
    network: connectManualNetwork(device.cloudStore),
  }));
  for (const { nodeIndex, action, choice } of schedule) {
    if (action in RANDOM_EVENTS) await RANDOM_EVENTS[action](nodes[nodeIndex], choice);
    else userVersions.push(...(await applyEdit(nodes[nodeIndex].device, action, choice)));
  }

  const devices = nodes.map(({ device }) => restartDevice(device));
  for (const device of devices) {
    device.cloudStore.resetTransport();
    device.fileSystem.limitWrites(Infinity);
  }
  // The first round uploads the edits, the second the tombstones that they cause, and the third fetches those.
  await syncInOrder(...devices, ...devices, ...devices);

  const outcome = {
    userVersions,
    libraries: devices.map(readLibrary),
    queuedIds: devices.flatMap(listQueuedIds),
    cloudImageCount: account.listRecords().filter((record) => record.image).length,
  };
  for (const device of devices) device.connection.close();
  return outcome;
}
