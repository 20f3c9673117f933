import {chromium, type Browser} from '@playwright/test';
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {getLaunchOptions} from '../getLaunchOptions';
import {ScreenshotSession, type Scenario} from './ScreenshotSession';

const USAGE =
  'Usage: npm run screenshots -- <outputDirectory> [--only <pattern>] [--width 390] [--height 844] [--text-scale 1]';
const STEP_TIMEOUT_MS = 60_000;
const CONTROLS_WIDTH_PX = 420;

const {
  positionals: [outputDirectory],
  values: options,
} = parseArgs({
  allowPositionals: true,
  options: {
    only: {type: 'string', default: ''},
    width: {type: 'string', default: '390'},
    height: {type: 'string', default: '844'},
    'text-scale': {type: 'string', default: '1'},
  },
});

/** Returns every function that a file in `scenarios/` exports, named `<file>/<function>`. */
function loadScenarios(): [string, Scenario][] {
  const directory = join(__dirname, 'scenarios');
  return readdirSync(directory).flatMap(fileName =>
    Object.entries<Scenario>(require(join(directory, fileName))).map(
      ([functionName, scenario]): [string, Scenario] => [
        `${fileName}/${functionName}`,
        scenario,
      ],
    ),
  );
}

async function runScenario(
  browser: Browser,
  previewUrl: string,
  name: string,
  scenario: Scenario,
): Promise<void> {
  const page = await browser.newPage({
    viewport: {
      width: Number(options.width) + CONTROLS_WIDTH_PX,
      height: Number(options.height),
    },
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('pageerror', error => console.error(`${name}:`, error));
  page.on('console', message => {
    if (message.type() === 'error') {
      console.error(`${name}: ${message.text()}`);
    }
  });
  try {
    await scenario(new ScreenshotSession(page, previewUrl, outputDirectory));
    console.log(`${name}: done`);
  } catch (error) {
    console.error(`${name}:`, error);
    await page.screenshot({
      path: join(outputDirectory, `failed-${scenario.name}.png`),
    });
    process.exitCode = 1;
  } finally {
    await page.close();
  }
}

async function writeScreenshots(): Promise<void> {
  const {createServer} = await import('vite');
  const server = await createServer({
    server: {port: 5180, strictPort: false, watch: {ignored: ['**']}},
  });
  await server.listen();
  const browser = await chromium.launch(getLaunchOptions());
  const query = new URLSearchParams({
    width: options.width,
    height: options.height,
    textScale: options['text-scale'],
  });
  const previewUrl = `${server.resolvedUrls?.local[0]}?${query}`;

  for (const [name, scenario] of loadScenarios()) {
    if (new RegExp(options.only, 'i').test(name)) {
      await runScenario(browser, previewUrl, name, scenario);
    }
  }
  await browser.close();
  await server.close();
}

if (outputDirectory) {
  writeScreenshots();
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
