import fs from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

/** The placeholder variables with which CI builds the production app. */
export const BUILD_ENVIRONMENT = parseEnv(
  fs.readFileSync(path.join(__dirname, '../../.ci/build.env'), 'utf8'),
);
