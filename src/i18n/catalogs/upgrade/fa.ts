import type { PersianCatalog } from '../../catalog-types';
import type { en } from './en';

export const fa: PersianCatalog<typeof en> = { title: 'جا برای همهٔ مدارک' };
