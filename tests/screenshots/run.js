// `npm run screenshots -- <outputDirectory>`
const { spawnSync } = require('node:child_process');
const path = require('node:path');

const [outputDirectory] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- <outputDirectory>');
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [require.resolve('../../dev/runWithEmulators'), 'npx playwright test --project en --project fr'],
  {
    env: {
      ...process.env,
      SCREENSHOT_DIRECTORY: path.resolve(process.env.INIT_CWD ?? '.', outputDirectory),
    },
    stdio: 'inherit',
  },
);
process.exitCode = status ?? 1;
