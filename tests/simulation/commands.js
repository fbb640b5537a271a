import * as fc from 'fast-check';

import { COLLECTIONS } from '../../src/store/records';
import { advanceTime, DAY_MS, MINUTE_MS } from '../support/fakeBackend';
import { LINK_MODES } from './createLink';

const YEAR_MS = 365 * DAY_MS;
const CLOCK_OFFSETS_MS = [0, -MINUTE_MS, -8 * YEAR_MS, 3 * YEAR_MS];
const PAUSES_MS = [0, 0, 10, 100, 500, 3_000, 35_000, 3 * MINUTE_MS];
const ANALYSIS_MODES = ['success', 'analysis_error', 'missing_photo', 'silent'];
const DELETE_ACTIONS = {
  farms: 'deleteFarm',
  fields: 'deleteField',
  scans: 'deleteScan',
  notes: 'deleteNote',
};

const selectValue = (values, choice) => values[choice % values.length];

// A user command resolves to the `[collection, record]` that it saved, if any. `pickRecord`
// returns undefined when the phone has no such record.
const USER_COMMANDS = {
  addFarm: async ({ phone }) => ['farms', await phone.addFarm()],

  async addField({ phone, pickRecord }) {
    const farm = pickRecord('farms');
    return farm && ['fields', await phone.addField(farm.id)];
  },

  async addScan({ phone, pickRecord, choice }) {
    const photos = Array.from({ length: 1 + (choice % 3) }, () => phone.addPhoto());
    const fieldId = choice % 4 === 0 ? null : pickRecord('fields')?.id;
    return ['scans', await phone.addScan({ fieldId, photos })];
  },

  async addNote({ phone, pickRecord }) {
    const field = pickRecord('fields');
    return field && ['notes', await phone.addNote(field.id, { scanId: pickRecord('scans')?.id })];
  },

  async editFarm({ phone, pickRecord }) {
    const farm = pickRecord('farms');
    return farm && ['farms', await phone.actions.saveFarm({ ...farm, name: phone.createId() })];
  },

  async editField({ phone, pickRecord }) {
    const field = pickRecord('fields');
    return field && ['fields', await phone.actions.saveField({ ...field, name: phone.createId() })];
  },

  async editNote({ phone, pickRecord, choice }) {
    const note = pickRecord('notes');
    if (!note) return undefined;
    const fieldId = (choice % 2 === 0 && pickRecord('fields')?.id) || note.fieldId;
    return ['notes', await phone.actions.saveNote({ ...note, fieldId, text: phone.createId() })];
  },

  async moveScan({ phone, pickRecord }) {
    const [scan, field] = [pickRecord('scans'), pickRecord('fields')];
    return scan && field && ['scans', await phone.actions.assignScanField(scan.id, field.id)];
  },

  async deleteRecord({ phone, pickRecord, choice, history, deviceIndex }) {
    const collection = selectValue([...COLLECTIONS, 'fields', 'scans'], choice);
    const record = pickRecord(collection);
    if (!record) return;
    await phone.actions[DELETE_ACTIONS[collection]](record.id);
    history.push({ type: 'delete', id: record.id, deviceIndex });
  },

  retryFailedItems: ({ phone }) => phone.actions.retryFailedItems(),
};

const FAULT_COMMANDS = {
  setLinkMode: ({ device, choice }) => device.link.setMode(selectValue(LINK_MODES, choice)),
  restoreLink: ({ device }) => device.link.setMode('up'),
  deliverLateWrite({ device: { link }, choice }) {
    link.heldWrites.splice(choice % link.heldWrites.length, 1).forEach((deliver) => deliver());
  },
  restart: ({ device }) => device.restart(),
  scheduleCrash({ device, choice }) {
    device.writesUntilCrash = choice % 8;
  },
  setClock({ device, choice }) {
    device.clockOffsetMs = selectValue(CLOCK_OFFSETS_MS, choice);
  },
  setStorageFull({ device, choice }) {
    device.isStorageFull = choice % 4 === 0;
  },
  setAnalysisMode({ analysis, choice }) {
    analysis.mode = selectValue(ANALYSIS_MODES, choice);
  },
  enterForeground: ({ device }) => device.phone.appState.setIsActive(true),
};

const FREQUENT_COMMANDS = ['addField', 'addScan', 'moveScan', 'editNote', 'setLinkMode'];

export const commandArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.keys(USER_COMMANDS),
    ...Object.keys(FAULT_COMMANDS),
    ...FREQUENT_COMMANDS,
  ),
  deviceIndex: fc.nat(1),
  choice: fc.nat(59),
  recordChoice: fc.nat(59),
  pauseMs: fc.constantFrom(...PAUSES_MS),
});

async function runUserCommand(name, context) {
  const { phone, history, deviceIndex, recordChoice } = context;
  const stateBefore = phone.getState();
  const pickRecord = (collection) =>
    selectValue([...stateBefore[collection].values()], recordChoice);
  try {
    const [collection, record] = (await USER_COMMANDS[name]({ ...context, pickRecord })) ?? [];
    if (!record) return;
    const isMove = record.fieldId !== stateBefore[collection].get(record.id)?.fieldId;
    history.push({ type: 'save', id: record.id, deviceIndex, collection, record, isMove });
  } catch (error) {
    // In both cases the user is told that the change was not saved. A record outlives its deleted
    // parent until the pull in progress ends.
    const isParentDeleted = error.message.startsWith('Record is deleted');
    if (error.kind !== 'storage_full' && !isParentDeleted) throw error;
  }
}

/** Runs one generated command on `world`, and appends what the user saved to `world.history`. */
export async function runCommand(world, { name, pauseMs, ...command }) {
  const device = world.devices[command.deviceIndex];
  if (!device.isRunning()) await device.restart();
  const context = { ...world, ...command, device, phone: device.phone };
  if (name in USER_COMMANDS) await runUserCommand(name, context);
  else await FAULT_COMMANDS[name](context);
  await advanceTime(pauseMs);
}
