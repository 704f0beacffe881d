const { withEntitlementsPlist } = require('expo/config-plugins');
const { expo } = require('../frontend/app.json');

// The app's own configuration, with its pictures found from this folder.
const config = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../frontend/assets/'));

// A free Apple account can sign neither of these. Reminders need no push, and Apple's sign-in comes only with Google's.
module.exports = withEntitlementsPlist(config, (withEntitlements) => {
  const entitlements = withEntitlements.modResults;
  delete entitlements['aps-environment'];
  if (!process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID) delete entitlements['com.apple.developer.applesignin'];
  return withEntitlements;
});
