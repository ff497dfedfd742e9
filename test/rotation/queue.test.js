import { countBy, range } from "es-toolkit";
import fc from "fast-check";

import { advanceQueue, removeQueueEntries } from "@/rotation/queue";

import { createRandom } from "../../dev/services/random";

const createPictures = (pictureCount, starredIndexes = []) =>
    range(pictureCount).map((index) => ({
        id: `p${index}`,
        starred: starredIndexes.includes(index)
    }));

/** Returns a function that makes `pickCount` picks, continuing from its last call. */
const createPicker = (seed = 1) => {
    const getRandomNumber = createRandom(seed).getNumber;
    const recentPictureIds = [];
    let queue = null;
    return (pickCount, { pictures, order = "shuffle", revision = 0, isManual = false }) =>
        range(pickCount).map(() => {
            const album = { order, revision };
            const context = {
                album,
                pictures,
                recentPictureIds,
                getRandomNumber,
                isManual
            };
            const pick = advanceQueue(queue, context);
            queue = pick.queue;
            recentPictureIds.push(pick.pictureId);
            return pick.pictureId;
        });
};

const assertProperty = (...args) =>
    fc.assert(fc.property(...args), { seed: 1, numRuns: 200 });
const pictureCounts = fc.integer({ min: 2, max: 7 });

test("sequential order wraps around", () => {
    const pictureIds = createPicker()(5, {
        pictures: createPictures(3, [0]),
        order: "sequential"
    });

    expect(pictureIds).toEqual(["p0", "p1", "p2", "p0", "p1"]);
});

test("automatic picks show a starred picture exactly twice per cycle", () => {
    assertProperty(pictureCounts, fc.integer(), (pictureCount, seed) => {
        const pictures = createPictures(pictureCount, [0]);

        const counts = countBy(
            createPicker(seed)(10 * (pictureCount + 1), { pictures }),
            String
        );

        expect([counts.p0, counts.p1]).toEqual([20, 10]);
    });
});

test("a manual pick never repeats the current picture", () => {
    assertProperty(pictureCounts, fc.integer(), (pictureCount, seed) => {
        const pictures = createPictures(pictureCount, [0]);

        const pictureIds = createPicker(seed)(30, { pictures, isManual: true });

        expect(pictureIds.filter((id, index) => id === pictureIds[index - 1])).toEqual(
            []
        );
    });
});

test("consumed entries stay consumed when pictures are added or the order changes", () => {
    const orders = fc.constantFrom("shuffle", "sequential");
    assertProperty(
        fc.nat(5),
        orders,
        orders,
        fc.integer(),
        (pickCount, order, newOrder, seed) => {
            const pickPictures = createPicker(seed);
            const pictures = createPictures(9);

            const pictureIds = [
                ...pickPictures(pickCount, { pictures: pictures.slice(0, 6), order }),
                ...pickPictures(9 - pickCount, { pictures, order: newOrder, revision: 1 })
            ];

            expect(new Set(pictureIds).size).toBe(9);
        }
    );
});

test("starring a consumed picture gives it one more entry in the cycle", () => {
    const pickPictures = createPicker();
    const [firstId] = pickPictures(2, { pictures: createPictures(5) });
    const pictures = createPictures(5, [Number(firstId.slice(1))]);

    const remainingIds = pickPictures(4, { pictures, revision: 1 });

    expect(remainingIds.filter((id) => id === firstId)).toHaveLength(1);
});

test("removing entries keeps the same entry next", () => {
    const queue = { pictureIds: ["a", "b", "c", "d", "a"], position: 2 };

    expect(removeQueueEntries(queue, new Set(["a", "d"]))).toEqual({
        pictureIds: ["b", "c"],
        position: 1
    });
});
