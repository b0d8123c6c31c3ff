const { withEntitlementsPlist } = require('expo/config-plugins');

/** Reminders are local, so the app needs no push capability, which expo-notifications adds regardless. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
