// The server puts these into the page, so that knowing them takes no call.
const served = JSON.parse(document.querySelector('meta[name="server-settings"]').content);

export const serverSettings = {
  url: location.origin,
  publicUrl: served.publicUrl ?? location.origin,
  testPurchases: served.testPurchases,
  revision: served.revision,
};
