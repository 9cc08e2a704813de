// Adds to app.json what differs between a release build and one made with APP_VARIANT=development.
module.exports = ({ config }) => {
  const isDevelopment = process.env.APP_VARIANT === 'development';
  // Android needs no such setting: only its debug manifest allows cleartext HTTP.
  const transportSecurity = { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment };
  return {
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, NSAppTransportSecurity: transportSecurity } },
    plugins: [...config.plugins, ['expo-dev-client', { addGeneratedScheme: isDevelopment }]],
  };
};
