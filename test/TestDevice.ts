import { randomUUID } from 'node:crypto';

import { getServices } from '@/services';

import { createFakeAdapters } from '../dev/fakes/createFakeAdapters';
import { FakePhone } from '../dev/fakes/FakePhone';

/** A phone whose storage outlives the app's process. */
export class TestDevice {
  phone = new FakePhone();
  storedItems = new Map();
  pickedFile = null;
  isDiskFull = false;

  constructor(network) {
    this.network = network;
    this.restartProcess();
  }

  /** Replaces all in-memory state. The previous process's later I/O never completes. */
  restartProcess() {
    const processId = (this.processId = randomUUID());
    const bindToProcess =
      (operation) =>
      async (...args) =>
        this.processId === processId ? operation(...args) : new Promise(() => {});

    this.adapters = createFakeAdapters(this.phone, {
      apiUrl: this.network.apiUrl,
      sendRequest: bindToProcess((config) => this.network.sendRequest(config)),
      createUuid: randomUUID,
      storage: {
        getItem: bindToProcess((key) => this.storedItems.get(key) ?? null),
        setItem: bindToProcess((key, value) => {
          if (this.isDiskFull) throw new Error('the disk is full');
          this.storedItems.set(key, value);
        }),
        removeItem: bindToProcess((key) => this.storedItems.delete(key)),
      },
      filePicker: {
        pickPhoto: async () => this.pickedFile,
        pickGpxFile: async () => this.pickedFile,
      },
    });
    this.services = getServices(this.adapters);
    return this.services;
  }

  setPhoneState(state) {
    this.phone.state.setState(state);
  }

  getPhoneState() {
    return this.phone.state.getState();
  }
}
