import { XMLParser } from 'fast-xml-parser';

import { createExtractionRules, setBackupAttributes } from './with-backup-disabled';

function getApplicationAttributes() {
  const application = { $: { 'android:name': '.MainApplication', 'android:allowBackup': 'true' } };
  return setBackupAttributes({ manifest: { application: [application] } }).manifest.application[0]
    .$;
}

test('sets allowBackup to false', () => {
  expect(getApplicationAttributes()['android:allowBackup']).toBe('false');
});

test('references the extraction rules', () => {
  expect(getApplicationAttributes()['android:dataExtractionRules']).toBe(
    '@xml/data_extraction_rules',
  );
});

test.each(['cloud-backup', 'device-transfer'])(
  "excludes the app's storage from %s",
  (sectionName) => {
    const parser = new XMLParser({ attributeNamePrefix: '', ignoreAttributes: false });

    const section = parser.parse(createExtractionRules())['data-extraction-rules'][sectionName];

    expect(section).toEqual({
      exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
        domain,
        path: '.',
      })),
    });
  },
);
