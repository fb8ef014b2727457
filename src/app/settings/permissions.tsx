export { PermissionsScreen as default } from '../../features/settings/permissions-screen';
