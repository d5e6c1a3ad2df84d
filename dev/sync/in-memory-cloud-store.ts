import { createEventEmitter, type Unsubscribe } from '../../src/domain/event-emitter';
import { CloudError, type CloudErrorCode, type CloudStore } from '../../src/services/sync/cloud-store';
import type { InMemoryFileSystem } from '../files/in-memory-file-system';
import { createInMemoryCloudAccount, type InMemoryCloudAccount } from './in-memory-cloud-account';

type RequestName = Exclude<keyof CloudStore, 'subscribe'>;

/** The network: it can delay, fail or repeat a request. `send` performs the request on the server. */
export type Transport = <Response>(send: () => Response, requestName: RequestName) => Promise<Response>;

export interface InMemoryCloudStore extends CloudStore {
  transport: Transport;
  /** Returns the signed-in account, and throws when there is none. */
  getAccount(): InMemoryCloudAccount;
  /** Signs in to `account`, or signs out when it is null. */
  setAccount(account: InMemoryCloudAccount | null): void;
  /** Makes every request fail with `code` until `resetTransport` is called. */
  failRequests(code: CloudErrorCode, retryAfterMs?: number): void;
  resetTransport(): void;
}

const sendDirectly: Transport = async (send) => send();

/** One device's connection to an in-memory account. It starts signed in to an account of its own. */
export function createInMemoryCloudStore(fileSystem: InMemoryFileSystem): InMemoryCloudStore {
  const notices = createEventEmitter();
  let account: InMemoryCloudAccount | null = null;
  let unsubscribeFromZone: Unsubscribe | undefined;

  function sendRequest<Response>(name: RequestName, handle: (account: InMemoryCloudAccount) => Response) {
    return store.transport(() => handle(store.getAccount()), name);
  }

  const store: InMemoryCloudStore = {
    getAccountId: () => sendRequest('getAccountId', ({ id }) => id),
    createZone: () => sendRequest('createZone', ({ createZone }) => createZone()),
    deleteZone: () => sendRequest('deleteZone', ({ deleteZone }) => deleteZone()),
    fetchChanges: (changeToken) =>
      sendRequest('fetchChanges', ({ fetchChanges }) => fetchChanges(changeToken)),
    saveRecords: (saves) =>
      sendRequest('saveRecords', ({ saveRecords, zoneChanges }) => {
        const results = saveRecords(
          saves.map((save) => ({
            ...save,
            image: save.imageUri === null ? null : fileSystem.readFile(save.imageUri),
          })),
        );
        if (results.some((result) => result.status === 'saved')) zoneChanges.emit(store);
        return results;
      }),
    async downloadImage(recordName) {
      const image = await sendRequest('downloadImage', ({ findImage }) => findImage(recordName));
      return image && fileSystem.addFile('download.jpg', image);
    },
    subscribe: (listener) => notices.subscribe(() => void listener()),

    transport: sendDirectly,
    getAccount() {
      if (!account) throw new CloudError('signed_out');
      return account;
    },
    setAccount(newAccount) {
      account = newAccount;
      unsubscribeFromZone?.();
      // CloudKit does not notify the device that made the change.
      unsubscribeFromZone = account?.zoneChanges.subscribe((sourceStore) => {
        if (sourceStore !== store) notices.emit();
      });
      notices.emit();
    },
    failRequests(code, retryAfterMs) {
      store.transport = () => Promise.reject(new CloudError(code, retryAfterMs));
    },
    resetTransport() {
      store.transport = sendDirectly;
    },
  };
  store.setAccount(createInMemoryCloudAccount());
  return store;
}
