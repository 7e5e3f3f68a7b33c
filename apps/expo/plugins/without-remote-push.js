const { withEntitlementsPlist } = require('expo/config-plugins')

/** Notifications are local, so the app does not claim the push entitlement that Expo adds. */
module.exports = (config) =>
  withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment']
    return project
  })
