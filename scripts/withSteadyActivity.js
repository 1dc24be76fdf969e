const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A Bluetooth scanner that wakes or sleeps counts as a change of `navigation`. Unless the app
 * claims that change, Android restarts it and an open form is lost.
 */
module.exports = (config) =>
  withAndroidManifest(config, (project) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(project.modResults);
    const claimed = new Set(activity['android:configChanges'].split('|')).add('navigation');
    activity['android:configChanges'] = [...claimed].join('|');
    return project;
  });
