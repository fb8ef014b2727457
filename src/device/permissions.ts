import { Linking } from 'react-native';

import { permissionsModule } from '../../modules/telephony/permissions-module';
import type { Permissions } from '../services/permissions';

export const permissions: Permissions = {
  getStatus: (name) => permissionsModule.getStatus(name),
  requestPermission: (name) => permissionsModule.requestPermission(name),
  openAppSettings: () => Linking.openSettings(),
};
