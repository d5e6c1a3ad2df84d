export { EditDocumentScreen as default } from '../../../features/document-edit/edit-document-screen';
