const { mkdir, writeFile } = require('node:fs/promises');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const exclude = (...folders) =>
  [
    ...folders.map((folder) => `<exclude domain="file" path="${folder}"/>`),
    '<exclude domain="external" path="."/>',
  ].join('');

const BOOKS_AND_SCRATCH = ['books', 'engine', 'recording', 'Audio'];
// The cloud takes nothing at all from an app that offers more than 25 MB, which one lesson video passes.
const CLOUD = exclude(...BOOKS_AND_SCRATCH, 'notes/lessons');
const TRANSFER = exclude(...BOOKS_AND_SCRATCH);

/** Each manifest attribute with its file: the first serves Android 11 and earlier. */
const RULES = {
  fullBackupContent: ['backup_rules', `<full-backup-content>${CLOUD}</full-backup-content>`],
  dataExtractionRules: [
    'data_extraction_rules',
    `<data-extraction-rules><cloud-backup>${CLOUD}</cloud-backup><device-transfer>${TRANSFER}</device-transfer></data-extraction-rules>`,
  ],
};

/** Keeps books, which can be downloaded again, out of Android's backups. */
module.exports = function withBackupRules(config) {
  const withAttributes = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [attribute, [name]] of Object.entries(RULES))
      application.$[`android:${attribute}`] = `@xml/${name}`;
    return mod;
  });
  return withDangerousMod(withAttributes, [
    'android',
    async (mod) => {
      const folder = `${mod.modRequest.platformProjectRoot}/app/src/main/res/xml`;
      await mkdir(folder, { recursive: true });
      for (const [name, xml] of Object.values(RULES)) await writeFile(`${folder}/${name}.xml`, `${xml}\n`);
      return mod;
    },
  ]);
};
