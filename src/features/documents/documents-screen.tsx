import { useState } from 'react';

import { hasListedDocuments } from '../../database/queries/document-ids';
import { findLiveRecord } from '../../database/queries/records';
import { EmptyState } from '../../ui/feedback/empty-state';
import { LargeHeader } from '../../ui/layout/headers';
import { Screen, ScrollScreen } from '../../ui/layout/screen';
import { SplitView, useIsSplitLayout } from '../../ui/layout/split-view';
import { useLocale } from '../../ui/locale-scope';
import { DocumentDetail } from '../document-detail/document-detail';
import { useDatabaseQuery } from '../shared/use-database-query';
import { AddDocumentButton } from './add-document-button';
import { DocumentBrowser } from './document-browser';
import { EmptyLibrary } from './empty-library';
import { openDocument } from './open-document';
import { PapersIllustration } from './papers-illustration';

const PLACEHOLDER_ILLUSTRATION_HEIGHT = 160;

export function DocumentsScreen() {
  const { t } = useLocale();
  const isSplit = useIsSplitLayout();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const hasDocuments = useDatabaseQuery(['has-documents'], hasListedDocuments);
  // A bulk action or another device can delete the document in the detail pane.
  const openId = useDatabaseQuery(['live-document-id', chosenId], (database) =>
    chosenId !== null && findLiveRecord(database, 'Document', chosenId) ? chosenId : null,
  );

  if (!hasDocuments) {
    return (
      <ScrollScreen
        header={
          <LargeHeader title={t('common.tabs.documents')}>
            <AddDocumentButton />
          </LargeHeader>
        }
      >
        <EmptyLibrary />
      </ScrollScreen>
    );
  }
  return (
    <SplitView
      list={
        <DocumentBrowser openId={isSplit ? openId : null} onOpen={isSplit ? setChosenId : openDocument} />
      }
      detail={
        openId === null ? (
          <DetailPlaceholder />
        ) : (
          <DocumentDetail documentId={openId} onDeleted={() => setChosenId(null)} />
        )
      }
    />
  );
}

function DetailPlaceholder() {
  const { t } = useLocale();
  return (
    <Screen>
      <EmptyState
        illustration={<PapersIllustration height={PLACEHOLDER_ILLUSTRATION_HEIGHT} />}
        title={t('library.detailPlaceholder.title')}
        message={t('library.detailPlaceholder.message')}
      />
    </Screen>
  );
}
