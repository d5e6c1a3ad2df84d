export const en = {
  title: 'Share or export',
  documentCount_one: '{{count}} document',
  documentCount_other: '{{count}} documents',
  language: 'Language of the export',
  formats: {
    text: { title: 'Share as text', description: 'The details, ready for a message' },
    pdf: { title: 'Export as PDF', description: 'Pages, summary, details and tasks' },
    json: { title: 'Export as JSON', description: 'All three languages, for other apps' },
  },
  pdfArchiveDescription: 'One PDF each, in a ZIP file',
  cardImages: { title: 'Include card images', description: 'They show the full card number in the PDF' },
  progress: {
    title: 'Preparing your export',
    ready: 'Your export is ready',
    position: 'Document {{position}} of {{total}}',
  },
  failure: {
    title: 'The export could not be made',
    message: 'Your documents are safe. Check that this device has free storage, then try again.',
  },
  archiveName: 'Documents',
  untitledName: 'Document',
  report: {
    details: 'Details',
    tasks: 'Tasks',
    unconfirmed: 'Unconfirmed',
    reviewNotice:
      'Some details were read automatically and have not been confirmed. Check them against the original.',
    completed: 'Completed',
    noDueDate: 'No due date',
    page: 'Scanned page {{position}} of {{total}}',
    cardImagesOmitted: 'The images are left out because they show a card number.',
    imageMissing: 'This image had not been downloaded to the device.',
    origin: 'Exported from {{appName}} on {{date}}',
  },
};
