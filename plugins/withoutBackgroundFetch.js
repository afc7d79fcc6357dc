const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager always declares background fetch. Our one task is a location task, which does not use it. */
module.exports = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return mod;
  });
