import { router } from 'expo-router';

export function openDocument(id: string): void {
  router.navigate({ pathname: '/document/[id]', params: { id } });
}
