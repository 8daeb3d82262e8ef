// What alarms need in the native projects: their sound, their icon and their permissions.
const { copyFileSync, mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const {
  AndroidConfig,
  IOSConfig,
  withDangerousMod,
  withPlugins,
  withXcodeProject,
} = require('expo/config-plugins');

const SOUND = 'alarm.wav';
const named = (...names) => names.map((name) => `android.permission.${name}`);

function copySound({ projectRoot, platformProjectRoot }, folder) {
  mkdirSync(join(platformProjectRoot, folder), { recursive: true });
  copyFileSync(join(projectRoot, 'assets', SOUND), join(platformProjectRoot, folder, SOUND));
}

function soundForAndroid(config) {
  copySound(config.modRequest, 'app/src/main/res/raw');
  // The sound is looked up by name, so shrinking would take it for unused.
  writeFileSync(
    join(config.modRequest.platformProjectRoot, 'app/src/main/res/raw/alarms_keep.xml'),
    '<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@raw/alarm,@drawable/notification" />\n',
  );
  return config;
}

function soundForIos(config) {
  const { projectName } = config.modRequest;
  copySound(config.modRequest, projectName);
  const filepath = `${projectName}/${SOUND}`;
  const project = config.modResults;
  if (!project.hasFile(filepath)) {
    const file = { filepath, groupName: projectName, project, isBuildFile: true };
    IOSConfig.XcodeUtils.addResourceFileToGroup(file);
  }
  return config;
}

const { withPermissions, withBlockedPermissions } = AndroidConfig.Permissions;
// Android keeps only a status icon's outline.
const icon = { name: 'notification', path: './assets/splash-light.png', type: 'small' };

module.exports = (config) =>
  withPlugins(config, [
    ['react-native-notify-kit', { android: { icons: [icon] } }],
    [
      withPermissions,
      named('POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED'),
    ],
    [withBlockedPermissions, named('FOREGROUND_SERVICE', 'ACCESS_NOTIFICATION_POLICY')],
    [withDangerousMod, ['android', soundForAndroid]],
    [withXcodeProject, soundForIos],
  ]);
