import * as fc from 'fast-check';

import { createFakeDatabase } from '../../dev/fakes/fakeDatabase';
import { createMemoryPhotoFiles } from '../../dev/fakes/memoryPhotoFiles';
import { Failure } from '../../src/utils/failures';
import { advanceTime, buildResult, installFakeTimers, MINUTE_MS } from '../support/fakeBackend';
import { commandArbitrary, runCommand } from './commands';
import { createDevice } from './createDevice';
import { delay } from './createLink';
import {
  expectDeviceToEqualServer,
  expectNoSavedRecordToBeLost,
  expectNothingDeletedToReturn,
  expectOnlyFailedScansInQueue,
} from './invariants';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 100);
const SEED = Number(process.env.SIMULATION_SEED ?? 20270110);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 1000;

// Gives both phones the same records to start from, so that their edits conflict.
const SET_UP_COMMANDS = ['addFarm', 'addField', 'addField', 'addScan', 'addNote'].map((name) => ({
  name,
  deviceIndex: 0,
  choice: 1,
  recordChoice: 0,
  pauseMs: 5_000,
}));

async function createWorld(latenciesMs) {
  let latencyIndex = 0;
  let idCount = 0;
  const getLatencyMs = () => latenciesMs[latencyIndex++ % latenciesMs.length];
  const createId = () => `id-${idCount++}`;
  const analysis = { mode: 'success' };

  async function analyseScan(scan) {
    const { mode } = analysis;
    await (mode === 'silent' ? new Promise(() => {}) : delay(getLatencyMs()));
    if (mode !== 'success') throw new Failure(mode, `Analysis failed: scanId=${scan.id}`);
    return buildResult(scan);
  }

  const database = createFakeDatabase({ analyseScan });
  const storedFiles = createMemoryPhotoFiles();
  const devices = [0, 1].map(() => createDevice({ database, storedFiles, getLatencyMs, createId }));
  for (const device of devices) await device.restart();
  return { server: database.server, devices, analysis, history: [] };
}

/** Ends every fault except failing analysis, and gives the phones time to finish. */
async function recoverWorld({ devices }) {
  for (const device of devices) {
    device.writesUntilCrash = Infinity;
    device.isStorageFull = false;
    if (!device.isRunning()) await device.restart();
    device.link.setMode('up');
  }
  await advanceTime(5 * MINUTE_MS);
  for (const device of devices) {
    device.phone.appState.setIsActive(true);
    device.link.heldWrites.splice(0).forEach((deliver) => deliver());
  }
  await advanceTime(240 * MINUTE_MS);
}

async function runScenario(commands, latenciesMs) {
  jest.clearAllTimers();
  jest.setSystemTime(Date.UTC(2027, 0, 10));
  const world = await createWorld(latenciesMs);
  const { server, devices, history } = world;
  for (const command of [...SET_UP_COMMANDS, ...commands]) await runCommand(world, command);
  await recoverWorld(world);

  const states = devices.map((device) => device.phone.getState());
  for (const state of states) {
    expectOnlyFailedScansInQueue(state);
    expectDeviceToEqualServer(state, server);
  }
  expectNothingDeletedToReturn(history, server);
  expectNoSavedRecordToBeLost(history, server, states);
  expect(devices.flatMap((device) => [...device.errors, ...device.phone.errors])).toEqual([]);
}

installFakeTimers();

test(
  'two phones converge and lose nothing under random edits and faults',
  async () => {
    const commands = fc.array(commandArbitrary, { maxLength: 80, size: 'max' });
    const latenciesMs = fc.array(fc.constantFrom(1, 5, 40, 300, 2_000), { minLength: 1 });
    await fc.assert(fc.asyncProperty(commands, latenciesMs, runScenario), {
      seed: SEED,
      numRuns: RUN_COUNT,
    });
  },
  TIMEOUT_MS,
);
