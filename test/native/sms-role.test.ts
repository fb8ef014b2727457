import { XMLParser } from 'fast-xml-parser';

import { findFiles, readText, ROOT_DIRECTORY } from './native-projects';

const SCHEME_DATA = ['sms', 'smsto', 'mms', 'mmsto'].map((scheme) => ({ scheme }));
const ROLE_COMPONENTS = [
  {
    tag: 'receiver',
    action: 'android.provider.Telephony.SMS_DELIVER',
    permission: 'android.permission.BROADCAST_SMS',
  },
  {
    tag: 'receiver',
    action: 'android.provider.Telephony.WAP_PUSH_DELIVER',
    permission: 'android.permission.BROADCAST_WAP_PUSH',
    data: [{ mimeType: 'application/vnd.wap.mms-message' }],
  },
  { tag: 'activity', action: 'android.intent.action.SENDTO', data: SCHEME_DATA },
  {
    tag: 'service',
    action: 'android.intent.action.RESPOND_VIA_MESSAGE',
    permission: 'android.permission.SEND_RESPOND_VIA_MESSAGE',
    data: SCHEME_DATA,
  },
];

const parser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  removeNSPrefix: true,
});

function listExportedComponents(manifestPath) {
  const application = parser.parse(readText(manifestPath)).manifest[0].application?.[0] ?? {};
  return ['activity', 'provider', 'receiver', 'service'].flatMap((tag) =>
    (application[tag] ?? [])
      .filter(({ exported }) => exported !== 'false')
      .map(({ permission, 'intent-filter': filters }) => ({
        tag,
        permission,
        action: filters?.[0].action[0].name,
        data: filters?.[0].data,
      })),
  );
}

const exportedComponents = findFiles(
  ROOT_DIRECTORY,
  'modules/*/android/src/main/AndroidManifest.xml',
).flatMap(listExportedComponents);

test.each(ROLE_COMPONENTS)('exports the $tag for $action', (component) => {
  expect(exportedComponents).toContainEqual(component);
});

test('exports no other component', () => {
  expect(exportedComponents).toHaveLength(ROLE_COMPONENTS.length);
});
