const { ios: permissionTexts } = require('./assets/locales/en.json');

// Adds to app.json the default permission texts, and what APP_VARIANT=development allows beyond a release.
module.exports = ({ config }) => {
  const isDevelopment = process.env.APP_VARIANT === 'development';
  // Android needs no such setting: only its debug manifest allows cleartext HTTP.
  const transportSecurity = { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment };
  const infoPlist = {
    ...config.ios.infoPlist,
    ...permissionTexts,
    NSAppTransportSecurity: transportSecurity,
  };
  return {
    ...config,
    ios: { ...config.ios, infoPlist },
    plugins: [...config.plugins, ['expo-dev-client', { addGeneratedScheme: isDevelopment }]],
  };
};
