const PATHS_FOR_THE_APP = ['/s', '/join'];

function readAddress(address) {
  const url = /^https?:\/\//.test(address) && URL.canParse(address) && new URL(address);
  if (url && url.pathname === '/' && !url.search && !url.hash) return url;
  throw new Error(
    `EXPO_PUBLIC_SERVER_URL must be your server's address, such as https://timetable.example, with no path: "${address}"`,
  );
}

/** An https address opens the app by its links. Any other is for development, over cleartext. */
exports.serverConfig = (address = '') => {
  const { protocol, host, hostname } = readAddress(address);
  if (protocol === 'http:') {
    const NSAppTransportSecurity = {
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: { [hostname]: { NSExceptionAllowsInsecureHTTPLoads: true } },
    };
    return { usesCleartextTraffic: true, infoPlist: { NSAppTransportSecurity } };
  }
  const appLinks = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: PATHS_FOR_THE_APP.map((path) => ({ scheme: 'https', host: hostname, path })),
  };
  return {
    usesCleartextTraffic: false,
    associatedDomains: [`applinks:${host}`],
    intentFilters: [appLinks],
  };
};
