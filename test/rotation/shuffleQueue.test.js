import fc from "fast-check";

import { buildShuffleQueue } from "@/rotation/shuffleQueue";

import { createRandom } from "../../dev/services/random";

const queueInput = fc
    .record({
        stars: fc.array(fc.boolean(), { minLength: 1, maxLength: 8 }),
        recentIndexes: fc.uniqueArray(fc.nat(8), { maxLength: 3 }),
        seed: fc.integer()
    })
    .map(({ stars, recentIndexes, seed }) => ({
        pictures: stars.map((starred, index) => ({ id: `p${index}`, starred })),
        recentPictureIds: recentIndexes.map((index) => `p${index}`),
        seed
    }));

const buildQueue = ({ seed, ...input }) =>
    buildShuffleQueue({ ...input, getRandomNumber: createRandom(seed).getNumber });

const assertForQueues = (precondition, assertion) =>
    fc.assert(
        fc.property(queueInput.filter(precondition), (input) => {
            assertion(buildQueue(input), input);
        }),
        { seed: 1, numRuns: 500 }
    );

const hasAdjacentDuplicate = (queue) =>
    queue.some((id, index) => id === queue[index - 1]);

test("holds every picture once and every starred picture twice", () => {
    assertForQueues(Boolean, (queue, { pictures }) => {
        const expectedIds = pictures.flatMap(({ id, starred }) =>
            starred ? [id, id] : [id]
        );
        expect([...queue].sort()).toEqual(expectedIds);
    });
});

test("never starts with the current picture when there is another", () => {
    assertForQueues(
        ({ pictures }) => pictures.length > 1,
        (queue, { recentPictureIds }) =>
            expect(queue[0]).not.toBe(recentPictureIds.at(-1))
    );
});

test("avoids the last two pictures first when there are three or more", () => {
    assertForQueues(
        ({ pictures }) => pictures.length >= 3,
        (queue, { recentPictureIds }) =>
            expect(recentPictureIds.slice(-2)).not.toContain(queue[0])
    );
});

test("keeps a star's entries apart when there are three or more pictures", () => {
    assertForQueues(
        ({ pictures }) => pictures.length >= 3,
        (queue) => expect(hasAdjacentDuplicate(queue)).toBe(false)
    );
});

test.each([
    ["plain", ["star", "plain", "star"]],
    ["star", ["plain", "star", "star"]]
])("orders a starred and a plain picture after %s as %j", (currentId, expectedQueue) => {
    const pictures = [
        { id: "star", starred: true },
        { id: "plain", starred: false }
    ];

    const queues = [1, 2, 3, 4, 5, 6].map((seed) =>
        buildQueue({ pictures, recentPictureIds: [currentId], seed })
    );

    expect(queues).toEqual(queues.map(() => expectedQueue));
});
