import { expect, test, type APIRequestContext } from '@playwright/test';

/** Metro lists the URL of each dynamic import in the bundle that holds the import. */
const PHONE_APP_URL_PATTERN = /\/phone-app\.bundle\?[^"]+/;

/** Requested directly, because a request for the manifest makes Expo CLI call Expo's API. */
const ENTRY_BUNDLE_URL =
  '/index.tsx.bundle?platform=ios&dev=true&lazy=true&transform.engine=hermes';

async function fetchBundle(request: APIRequestContext, url: string) {
  // A cold build takes longer than the default timeout. The test's timeout still applies.
  const response = await request.get(url, { timeout: 0 });
  await expect(response).toBeOK();
  return response.text();
}

// One platform covers the dev entry, which is the same on both. check:release bundles src for each.
test('the dev server builds the bundles that a phone requests', async ({ request }) => {
  const entryBundle = await fetchBundle(request, ENTRY_BUNDLE_URL);
  const phoneAppUrl = PHONE_APP_URL_PATTERN.exec(entryBundle)?.[0];
  if (phoneAppUrl === undefined) throw new Error('The entry bundle does not import phone-app');
  const phoneAppBundle = await fetchBundle(request, phoneAppUrl);

  // The property exists only if Babel compiled the function to a worklet. A failing toContain
  // would print the whole bundle.
  expect(phoneAppBundle.includes('renderPhoto.__workletHash')).toBe(true);
});
