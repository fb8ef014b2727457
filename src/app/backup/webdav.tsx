export { WebDavScreen as default } from '../../features/backup/webdav-screen';
