import { notFound } from '../http/errors.js';

/** Shared timetables and family invites. Android takes its paths from the app's own manifest. */
const PATHS_FOR_THE_APP = ['/s', '/join'];

/** The two files by which iOS and Android let this address open the installed app. */
export default async function linkRoutes(server) {
  const { iosAppIds, androidPackage, androidFingerprints } = server.settings;

  server.get('/.well-known/apple-app-site-association', async () => {
    if (iosAppIds.length === 0) throw notFound();
    const components = PATHS_FOR_THE_APP.map((path) => ({ '/': path }));
    return { applinks: { details: [{ appIDs: iosAppIds, components }] } };
  });

  server.get('/.well-known/assetlinks.json', async () => {
    if (!androidPackage) throw notFound();
    const target = {
      namespace: 'android_app',
      package_name: androidPackage,
      sha256_cert_fingerprints: androidFingerprints,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  });
}
