const { fork } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const v8 = require('node:v8');

const { poolViews } = require('../functions/src/engine/features');
const { CACHE_DIRECTORY } = require('./paths');

const PROGRESS_INTERVAL = 250;

async function runWorker({ modulePath, jobs, handleEmbedded }) {
  const worker = fork(path.join(__dirname, 'embeddingWorker.js'));
  worker.on('message', handleEmbedded);
  worker.send({ modulePath, jobs });
  const [exitCode] = await once(worker, 'exit');
  if (exitCode !== 0) throw new Error(`An embedding worker exited with code ${exitCode}.`);
}

async function runJobs({ modulePath, jobs, workerCount }) {
  let embeddedCount = 0;
  function handleEmbedded() {
    embeddedCount += 1;
    if (embeddedCount % PROGRESS_INTERVAL === 0 || embeddedCount === jobs.length) {
      console.error(`Embedded ${embeddedCount} of ${jobs.length} uncached photos`);
    }
  }
  const shards = Array.from({ length: workerCount }, (_, shardIndex) =>
    jobs.filter((_job, index) => index % workerCount === shardIndex),
  );
  await Promise.all(
    shards
      .filter((shard) => shard.length > 0)
      .map((shard) => runWorker({ modulePath, jobs: shard, handleEmbedded })),
  );
}

/**
 * Returns `rows`, each with the features of `poolViews`. The view embeddings are cached in one
 * file per photo under the backbone's name, so an interrupted run resumes.
 */
async function addFeatures(
  rows,
  { modulePath, backboneName, workerCount = os.availableParallelism() },
) {
  const jobs = rows.map(({ file, filePath, part }) => ({
    filePath,
    part,
    cachePath: path.join(CACHE_DIRECTORY, 'embeddings', backboneName, `${file}.bin`),
  }));
  await runJobs({
    modulePath,
    workerCount,
    jobs: jobs.filter((job) => !fs.existsSync(job.cachePath)),
  });
  return rows.map((row, index) => ({
    ...row,
    ...poolViews(v8.deserialize(fs.readFileSync(jobs[index].cachePath))),
  }));
}

module.exports = { addFeatures };
