import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { writeWorker } from '../scripts/web-worker.mjs';
import { palettes } from '../src/constants/palettes';
import paths from '../src/navigation/paths.json';
import { degrees, meeting } from '../test/support/builders';
import { expect, fill, seed, stored, tap, tapId, test } from './support';

const DEGREE = degrees(1);
DEGREE.meetings.push(meeting('c37', 3, '07:00', '07:30', { id: 'early' }));
const PARAMS = { semesterId: 's8', courseId: 'c37', meetingId: 'early', date: '2027-01-06' };
const ROUTES = Object.values(paths).map((path) => path.replace(/:(\w+)/g, (_, key) => PARAMS[key]));

/** A copy of the build on a host with no rewrite rules, and a browser profile that outlasts a quit. */
const hosted = test.extend({
  subPath: ['/', { option: true }],
  host: async ({ subPath }, run, testInfo) => {
    const root = testInfo.outputPath('host');
    cpSync('dist', root + subPath, { recursive: true });
    const requests = [];
    const server = createServer(sirv(root, { dev: true })).listen(0, '127.0.0.1');
    server.on('request', ({ url }) => requests.push(url));
    await new Promise((resolve) => server.once('listening', resolve));
    const stop = () => server.close().closeAllConnections();
    const url = `http://127.0.0.1:${server.address().port}${subPath}`;
    await run({ url, folder: root + subPath, requests, stop });
    stop();
  },
  /** Quits the browser if it is running, starts it, and opens a route. */
  launch: async ({ playwright, launchOptions, host }, run, testInfo) => {
    const errors = [];
    let context;
    await run(async (route = '', doc) => {
      await context?.close();
      context = await playwright.chromium.launchPersistentContext(testInfo.outputPath('profile'), {
        ...launchOptions,
        serviceWorkers: 'allow',
      });
      context.on('weberror', (error) => errors.push(error.error().message));
      await context.clock.setFixedTime(new Date('2027-01-06T08:00:00-05:00'));
      const page = await context.newPage();
      if (doc) await seed(page, doc, host.url.slice(0, -1));
      await page.goto(host.url + route);
      await page.getByRole('heading').first().waitFor();
      await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
      return page;
    });
    await context?.close();
    expect(errors).toEqual([]);
  },
});

/** Makes the folder a later build, whose bundle has another name and sets `window.build`. */
async function publishNextBuild(folder) {
  const bundle = readdirSync(`${folder}assets`).find((name) => name.startsWith('index-'));
  const edit = (file, change) =>
    writeFileSync(folder + file, change(readFileSync(folder + file, 'utf8')));
  edit(`assets/${bundle}`, (code) => `window.build = 'next';${code}`);
  renameSync(`${folder}assets/${bundle}`, `${folder}assets/index-next.js`);
  edit('index.html', (page) => page.replace(bundle, 'index-next.js'));
  await writeWorker(folder);
}

/** Brings the app to the front, and gives the state in which the new worker's download ends. */
const fetchUpdate = (page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    return new Promise((resolve) => {
      const watch = () => {
        const worker = registration.installing;
        if (worker) worker.onstatechange = () => resolve(worker.state);
      };
      if (registration.waiting) resolve(registration.waiting.state);
      registration.onupdatefound = watch;
      watch();
      document.dispatchEvent(new Event('visibilitychange'));
    });
  });

const buildOf = (page) => page.evaluate(() => window.build ?? 'first');

// The second is also the start of a route.
for (const subPath of ['/', '/apps/timetable/']) {
  hosted.describe(`published at ${subPath}`, () => {
    hosted.use({ subPath });

    hosted('it is installable, and asks only for its own files', async ({ launch, host }) => {
      const page = await launch();
      const devtools = await page.context().newCDPSession(page);
      expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({
        installabilityErrors: [],
      });
      const { errors, manifest } = await devtools.send('Page.getAppManifest');
      expect(errors).toEqual([]);
      expect(manifest).toMatchObject({ startUrl: host.url, scope: host.url });
      const own = ['', ...readdirSync(host.folder, { recursive: true })].map((f) => subPath + f);
      expect(host.requests.filter((url) => !own.includes(url))).toEqual([]);
    });

    hosted('with the server gone, each route opens and an edit lasts', async ({ launch, host }) => {
      hosted.slow();
      await launch('', DEGREE);
      host.stop();
      const first = await launch('?from=a-friend');
      await expect(first).toHaveURL(`${host.url}today`);
      for (const route of ROUTES) {
        const page = await first.context().newPage();
        const failed = [];
        page.on('requestfailed', (request) => failed.push(request.url()));
        await page.goto(host.url + route);
        await page.getByRole('heading').first().waitFor();
        await expect(page).toHaveURL(host.url + route);
        // Every route but a tab's covers the tabs.
        const isTab = ROUTES.indexOf(route) < 4;
        await expect(page.getByRole('tablist')).toBeVisible({ visible: isTab });
        if (route === 'progress') await expect(page.getByTestId('trend-chart')).toBeVisible();
        const fonts = await page.evaluate(() => [...document.fonts].map(({ status }) => status));
        expect([fonts, failed]).toEqual([['loaded', 'loaded'], []]);
        await page.close();
      }

      const editor = await launch('edit-course/s8?courseId=c37');
      await fill(editor, 'Title', 'Typed offline');
      await tapId(editor, 'save');
      await expect(editor).toHaveURL(`${host.url}today`);
      await expect((await launch('course/c37')).getByText('Typed offline').last()).toBeVisible();
    });

    hosted('an update waits for a later launch, and keeps the record', async ({ launch, host }) => {
      const page = await launch('', DEGREE);
      await page.goto(`${host.url}edit-course/s8?courseId=c37`);
      await fill(page, 'Title', 'Typed during an update');
      await publishNextBuild(host.folder);
      expect(await fetchUpdate(page)).toBe('installed');
      host.stop();

      await expect(page.getByLabel('Title')).toHaveValue('Typed during an update');
      await tapId(page, 'save');
      await expect(page).toHaveURL(`${host.url}today`);
      await page.reload();
      await page.getByRole('tablist').waitFor();
      expect(await buildOf(page)).toBe('first');
      const record = await stored(page);
      expect(JSON.stringify(record)).toContain('Typed during an update');

      const next = await launch('grades');
      expect([await buildOf(next), await stored(next)]).toEqual(['next', record]);
    });
  });
}

hosted('a half-uploaded update is not taken', async ({ launch, host }) => {
  const page = await launch('', DEGREE);
  await publishNextBuild(host.folder);
  cpSync('dist/index.html', `${host.folder}index.html`);
  expect(await fetchUpdate(page)).toBe('redundant');
  host.stop();
  expect(await buildOf(await launch('grades'))).toBe('first');
});

hosted('the worker leaves other pages on the host alone', async ({ launch, host }) => {
  writeFileSync(`${host.folder}about.html`, '<h1>About us</h1>');
  await expect(
    (await launch().then(() => launch('about.html'))).getByText('About us'),
  ).toBeVisible();
});

for (const path of ['/index.html', '/no/such/route', '/grades/']) {
  test(`a host that serves the page for ${path} opens the app`, async ({ page }) => {
    await seed(page, DEGREE);
    await page.goto(path);
    await expect(page.getByRole('tablist')).toBeVisible();
    await tap(page, 'Settings');
    await expect(page).toHaveURL('/settings');
  });
}

test("the page's and the manifest's colours are the palette's", async ({ page, request }) => {
  await page.goto('/');
  for (const [theme, { ground }] of Object.entries(palettes)) {
    await expect(page.locator(`[name=theme-color][media*=${theme}]`)).toHaveAttribute(
      'content',
      ground,
    );
  }
  const { ground } = palettes.light;
  expect(await (await request.get('/manifest.json')).json()).toMatchObject({
    background_color: ground,
    theme_color: ground,
  });
});
