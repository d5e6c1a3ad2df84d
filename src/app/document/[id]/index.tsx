export { DocumentDetailScreen as default } from '../../../features/document-detail/document-detail-screen';
