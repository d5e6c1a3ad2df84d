/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'TasksWidgetExtension',
  displayName: 'Document Reminder',
  bundleIdentifier: '.widget',
  deploymentTarget: '18.0',
  entitlements: { 'com.apple.security.application-groups': ['group.app.documentreminder'] },
};
