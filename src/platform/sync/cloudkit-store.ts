import type { CloudStoreModule, NativeError, NativeResult } from '../../../modules/cloud-store';
import { CloudError, type CloudStore } from '../../services/sync/cloud-store';

function toCloudError({ code, retryAfterSeconds }: NativeError): CloudError {
  return new CloudError(code, Math.ceil(retryAfterSeconds * 1000));
}

async function unwrapResult<Value>(request: Promise<NativeResult<Value>>): Promise<Value> {
  const result = await request;
  if ('error' in result) throw toCloudError(result.error);
  return result.value;
}

export function createCloudKitStore(module: CloudStoreModule): CloudStore {
  return {
    getAccountId: () => unwrapResult(module.getAccountId()),
    createZone: () => unwrapResult(module.createZone()),
    deleteZone: () => unwrapResult(module.deleteZone()),
    fetchChanges: (changeToken) => unwrapResult(module.fetchChanges(changeToken)),
    downloadImage: (recordName) => unwrapResult(module.downloadImage(recordName)),

    async saveRecords(saves) {
      const results = await unwrapResult(module.saveRecords(saves));
      return results.map((result) =>
        result.status === 'failed' ? { ...result, error: toCloudError(result.error) } : result,
      );
    },

    subscribe(listener) {
      const subscription = module.addListener('onChange', () => {
        void listener().finally(() => module.finishRemoteNotifications());
      });
      return () => subscription.remove();
    },
  };
}
