import type { Database } from './database';

export function refreshDocumentIndex(_database: Database, _documentId: string): void {}
