const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

function computeSha256(content) {
  return createHash('sha256').update(content).digest('hex');
}

/** Runs a script's entry function. A rejection prints its message and sets exit code 1. */
function runMain(main) {
  main().catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}

/** Writes through a rename, so that an interrupted run leaves no partial file at `filePath`. */
function writeFileAtomically(filePath, content) {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(temporaryPath, content);
  fs.renameSync(temporaryPath, filePath);
}

module.exports = { computeSha256, runMain, writeFileAtomically };
