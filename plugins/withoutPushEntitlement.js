const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Deletes the push entitlement that expo-notifications adds. Local notifications do not need it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
