import { createFakeMediaStore } from '../../dev/fakes/fakeMediaStore';
import { createMemoryPhotoFiles } from '../../dev/fakes/memoryPhotoFiles';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { startTestPhone } from '../support/testPhone';
import { createLink } from './createLink';

/** A phone whose storage and photo files outlive its process, which can die at any write. */
export function createDevice({ database, storedFiles, getLatencyMs, createId }) {
  const disk = createMemoryStorage();
  const files = createMemoryPhotoFiles();
  const link = createLink({ database, getLatencyMs });
  const device = {
    link,
    phone: null,
    clockOffsetMs: 0,
    isStorageFull: false,
    writesUntilCrash: Infinity,
    errors: [],
    restart,
    isRunning: () => appProcess?.isAlive === true,
  };
  const clock = { now: () => Date.now() + device.clockOffsetMs };
  let appProcess = null;

  function killProcess(target) {
    target.isAlive = false;
    target.phone?.stop();
  }

  function guardWrite(owner, write) {
    return async (...parameters) => {
      if (owner.isAlive && device.writesUntilCrash-- <= 0) {
        device.writesUntilCrash = Infinity;
        killProcess(owner);
      }
      if (!owner.isAlive) throw new Error('Process is dead');
      if (device.isStorageFull) throw new Error('Disk is full');
      return write(...parameters);
    };
  }

  async function restart() {
    if (appProcess) {
      killProcess(appProcess);
      device.errors.push(...appProcess.phone.errors);
    }
    const owner = { isAlive: true, phone: null };
    appProcess = owner;
    owner.phone = await startTestPhone({
      storage: {
        ...disk,
        setItem: guardWrite(owner, disk.setItem),
        removeItem: guardWrite(owner, disk.removeItem),
      },
      photoFiles: { ...files, remove: async (name) => owner.isAlive && files.remove(name) },
      database: link.database,
      network: link.network,
      createMediaStore: (photoFiles) =>
        link.wrapMediaStore(createFakeMediaStore({ photoFiles, storedFiles, clock })),
      clock,
      createId,
    });
    device.phone = owner.phone;
    if (!owner.isAlive) killProcess(owner);
  }

  return device;
}
