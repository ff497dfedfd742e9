import { createStore, entries, promisifyRequest } from "idb-keyval";

const database = createStore("wallturn-preview", "entries");

/**
 * Loads the simulated phone's data from IndexedDB. `getTable(name)` returns a Map that
 * writes its changes back; those of one synchronous run share a transaction.
 */
export const openTables = async () => {
    const storedEntries = await entries(database);
    const pendingWrites = [];
    let lastTransaction = Promise.resolve();

    const commitWrites = () =>
        database("readwrite", (objectStore) => {
            pendingWrites.splice(0).forEach((write) => write(objectStore));
            return promisifyRequest(objectStore.transaction);
        });

    const queueWrite = (write) => {
        pendingWrites.push(write);
        if (pendingWrites.length === 1) {
            lastTransaction = commitWrites();
        }
    };

    class Table extends Map {
        constructor(name) {
            super();
            this.name = name;
            storedEntries
                .filter(([[tableName]]) => tableName === name)
                .forEach(([[, key], value]) => super.set(key, value));
        }

        set(key, value) {
            queueWrite((objectStore) => objectStore.put(value, [this.name, key]));
            return super.set(key, value);
        }

        delete(key) {
            queueWrite((objectStore) => objectStore.delete([this.name, key]));
            return super.delete(key);
        }

        clear() {
            [...this.keys()].forEach((key) => this.delete(key));
        }
    }

    return { getTable: (name) => new Table(name), flushWrites: () => lastTransaction };
};
