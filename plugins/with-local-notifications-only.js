// expo-notifications also prepares an app for remote push and icon badges, which Bunting doesn't use.
// Plugins edit in reverse order, so this one stands before it in app.json.
const { AndroidConfig, withEntitlementsPlist } = require('expo/config-plugins');

// Gradle merges these in from the manifests of firebase-messaging and ShortcutBadger.
const PUSH_AND_BADGES = [
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

module.exports = function withLocalNotificationsOnly(config) {
  const blocked = AndroidConfig.Permissions.withBlockedPermissions(config, PUSH_AND_BADGES);
  return withEntitlementsPlist(blocked, (entitlements) => {
    // With this one, only a paid Apple account could sign the app.
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
};
