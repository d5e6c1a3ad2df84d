/** Keeps the library out of Google's cloud backup, and lets a device-to-device transfer copy it. */
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** A rule for `root` does not cover the other domains, so each is listed. */
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function renderRules(renderRule) {
  return BACKUP_DOMAINS.map(renderRule).join('\n');
}

/** Android 12 and later. A section without rules transfers everything. */
const DATA_EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
${renderRules((domain) => `    <exclude domain="${domain}" path="." />`)}
  </cloud-backup>
  <device-transfer />
</data-extraction-rules>`;

/** Android 9 to 11. */
const TRANSFER_ONLY_RULES = `<full-backup-content>
${renderRules((domain) => `  <include domain="${domain}" path="." requireFlags="deviceToDeviceTransfer" />`)}
</full-backup-content>`;

/** Android 8 cannot tell a transfer from a cloud backup. */
const NO_BACKUP_RULES = `<full-backup-content>
${renderRules((domain) => `  <exclude domain="${domain}" path="." />`)}
</full-backup-content>`;

const RULES_BY_RESOURCE_PATH = {
  'xml/data_extraction_rules.xml': DATA_EXTRACTION_RULES,
  'xml-v28/backup_rules.xml': TRANSFER_ONLY_RULES,
  'xml/backup_rules.xml': NO_BACKUP_RULES,
};

async function writeRules(config) {
  for (const [resourcePath, rules] of Object.entries(RULES_BY_RESOURCE_PATH)) {
    const filePath = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res', resourcePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`);
  }
  return config;
}

function referenceRules(config) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    // Before Android 12, false would also disable the transfer.
    'android:allowBackup': 'true',
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  return config;
}

module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeRules]), referenceRules);
};
