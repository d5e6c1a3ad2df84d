import { useLocalSearchParams } from 'expo-router';

import { goBack } from '../shared/go-back';
import { DocumentDetail } from './document-detail';

export function DocumentDetailScreen() {
  const { id } = useLocalSearchParams();
  const documentId = String(id);
  return <DocumentDetail documentId={documentId} onBack={goBack} onDeleted={goBack} />;
}
