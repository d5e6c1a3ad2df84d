import { findLiveRecord } from '../../database/queries/records';
import { toZonedTime } from '../../domain/time';
import { getText } from '../../domain/trilingual';
import { formatDate } from '../../i18n/format-date';
import { Button } from '../../ui/controls/button';
import { Card } from '../../ui/layout/card';
import { useLocale } from '../../ui/locale-scope';
import { Sheet } from '../../ui/overlays/sheet';
import { useDatabaseQuery, useNow } from '../shared/use-database-query';
import { RelatedDocumentRow } from './related-document-row';
import type { DuplicateQuestion } from './use-processing';

/** It has no close button, because neither answer is a safe default. */
export function DuplicateSheet({ originalId, onAnswer }: DuplicateQuestion) {
  const locale = useLocale();
  const { t, language } = locale;
  const { timeZone } = useNow();
  const original = useDatabaseQuery(['duplicate-original', originalId], (database) =>
    findLiveRecord(database, 'Document', originalId),
  );
  const message = original
    ? t('capture.duplicate.message', {
        date: formatDate(toZonedTime(original.createdAt, timeZone).date, locale),
      })
    : undefined;

  return (
    <Sheet title={t('capture.duplicate.title')} message={message}>
      {original && (
        <>
          <Card>
            <RelatedDocumentRow document={original} subtitle={getText(original.summary, language)} />
          </Card>
          <Button label={t('capture.duplicate.openOriginal')} onPress={() => onAnswer(false)} />
        </>
      )}
      <Button label={t('capture.duplicate.keepBoth')} variant="neutral" onPress={() => onAnswer(true)} />
    </Sheet>
  );
}
