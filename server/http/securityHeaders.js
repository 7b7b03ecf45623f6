const SELF = "'self'";
const LOCAL_DATA = [SELF, 'data:', 'blob:'];

/** Options for helmet. The page may talk to its own origin (sockets included) and nothing else. */
export function securityHeaders({ publicUrl }) {
  // Over plain HTTP on a home network, browsers reject these headers with console errors.
  const https = Boolean(publicUrl?.startsWith('https:'));
  return {
    strictTransportSecurity: https && { includeSubDomains: false },
    crossOriginOpenerPolicy: https,
    originAgentCluster: https,
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // The QR decoder is WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: LOCAL_DATA,
        fontSrc: LOCAL_DATA,
        mediaSrc: LOCAL_DATA,
        connectSrc: LOCAL_DATA,
        workerSrc: [SELF, 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
  };
}
