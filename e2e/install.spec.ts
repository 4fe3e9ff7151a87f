import { expect, test } from './fixtures';

test('the web app has a manifest and home-screen icons, which also load with no network', async ({ openDevice }) => {
  const page = await openDevice();
  const devtools = await page.context().newCDPSession(page);
  // The browser fetches it as it would to install the app, under the page's content security policy.
  const { url, data, errors } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const manifest = JSON.parse(data || '{}');
  expect(manifest).toMatchObject({ name: 'Storelog', start_url: '/', display: 'standalone' });
  expect(manifest.icons).toMatchObject([{ sizes: '192x192' }, { sizes: '512x512' }, { purpose: 'maskable' }]);

  const appleIcon = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
  const icons = [...manifest.icons, { src: appleIcon, sizes: '180x180' }];
  const typeOf = async (path) => (await page.request.get(new URL(path, url).href)).headers()['content-type'];
  expect(await typeOf(url)).toMatch(/^application\/manifest\+json/);
  for (const { src } of icons) expect(await typeOf(src)).toBe('image/png');

  await expect
    .poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller)), { timeout: 30_000 })
    .toBe(true);
  await page.context().setOffline(true);
  expect(await page.evaluate(async (url) => (await fetch(url)).json(), url)).toEqual(manifest);
  for (const { src, sizes } of icons) {
    const size = await page.evaluate(async (src) => {
      const image = Object.assign(new Image(), { src });
      await image.decode();
      return `${image.naturalWidth}x${image.naturalHeight}`;
    }, src);
    expect(size).toBe(sizes);
  }
});
