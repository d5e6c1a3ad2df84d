export { NewDocumentScreen as default } from '../../features/document-edit/new-document-screen';
