const { withEntitlementsPlist } = require('expo/config-plugins');

/** Removes the entitlement that expo-notifications adds. Mods run last to first, so list it first. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
