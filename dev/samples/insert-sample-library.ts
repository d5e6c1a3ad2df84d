import { analyzePages } from '../../src/analysis/analyze-pages';
import { writeRecords } from '../../src/database/write-records';
import { EMPTY_DOCUMENT, EMPTY_PAGE_IMAGE, EMPTY_TASK } from '../../src/domain/records';
import { addDays, MS_PER_DAY, type Timestamp } from '../../src/domain/time';
import { createTrilingual } from '../../src/domain/trilingual';
import type { Services } from '../../src/services/services';
import { writeAnalysis } from '../../src/use-cases/documents/write-analysis';
import { renderSample } from './render-sample';
import { listSampleDocuments, type SampleDocument } from './sample-documents';

async function insertSampleDocument(services: Services, sample: SampleDocument, createdAt: Timestamp) {
  const { jpegBytes, width, height, lines } = await renderSample(sample);
  const pageId = services.generateId();
  const fileName = `${pageId}.jpg`;
  await services.imageStore.writeImage(fileName, jpegBytes);
  const analysis = await analyzePages([{ lines }], { today: services.clock.getNow().date });
  writeRecords(services, (writer) => {
    const document = writer.saveRecord('Document', {
      ...EMPTY_DOCUMENT,
      id: sample.id,
      source: 'import',
      status: 'processing',
      createdAt,
    });
    const page = writer.saveRecord('PageImage', {
      ...EMPTY_PAGE_IMAGE,
      id: pageId,
      documentId: document.id,
      fileName,
      width,
      height,
    });
    writeAnalysis(services, writer, { document, pages: [page], fields: [], tasks: [] }, analysis, 'standard');
  });
}

function insertSampleTasks(services: Services): void {
  const { date, timestamp } = services.clock.getNow();
  const baseTask = { ...EMPTY_TASK, createdAt: timestamp, scheduleUpdatedAt: timestamp };
  writeRecords(services, (writer) => {
    writer.saveRecord('Task', {
      ...baseTask,
      id: 'undated-task',
      title: createTrilingual({
        en: 'Take passport photos',
        ar: 'التقاط صور لجواز السفر',
        fa: 'گرفتن عکس گذرنامه',
      }),
    });
    writer.saveRecord('Task', {
      ...baseTask,
      id: 'completed-task',
      title: createTrilingual({ en: 'Pay school fees', ar: 'دفع الرسوم المدرسية', fa: 'پرداخت شهریهٔ مدرسه' }),
      dueDate: addDays(date, -2),
      completedAt: timestamp - 3 * MS_PER_DAY,
    });
  });
}

/** Fills the library by running the real analysis on the samples' text. Recognition is skipped for speed. */
export async function insertSampleLibrary(services: Services): Promise<void> {
  const { date, timestamp } = services.clock.getNow();
  await Promise.all(
    listSampleDocuments(date).map((sample, index) =>
      insertSampleDocument(services, sample, timestamp - index * MS_PER_DAY),
    ),
  );
  insertSampleTasks(services);
}
