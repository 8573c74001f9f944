const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always claims Apple's push entitlement. This app shows local ones only. */
module.exports = function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
