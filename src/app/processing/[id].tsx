export { ProcessingScreen as default } from '../../features/processing/processing-screen';
