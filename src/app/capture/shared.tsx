export { SharedFilesScreen as default } from '../../features/capture/capture-screen';
