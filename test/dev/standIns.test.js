import { createFakeServices } from "../support/fakeServices";
import { createPhoto, createTruncatedPhoto } from "../support/photos";

const MAX_SIZE = { maxWidth: 100, maxHeight: 100 };

describe("storage stand-in", () => {
    test("cannot read back a value over 2 MB", async () => {
        const { storage } = createFakeServices();
        await storage.set({ large: "x".repeat(2 * 1024 * 1024 + 1) });

        await expect(storage.get(["large"])).rejects.toThrow("Row too big");
    });

    test("rejects only the next call after rejectNextCall", async () => {
        const { storage } = createFakeServices();
        storage.rejectNextCall(new Error("disk I/O error"));

        await expect(storage.set({ key: "first" })).rejects.toThrow("disk I/O error");
        await storage.set({ key: "second" });

        expect(storage.getRows()).toEqual({ key: "second" });
    });
});

describe("files stand-in", () => {
    test("leaves a partial file when the disk fills", async () => {
        const { files } = createFakeServices();
        files.setFreeBytes(4);

        await expect(files.writeText("a.txt", "abcdef")).rejects.toThrow("ENOSPC");

        expect(await files.readText("a.txt")).toBe("abcd");
    });
});

describe("images stand-in", () => {
    test.each(["jpeg", "webp"])(
        "saves a %s that fits maxWidth and maxHeight",
        async (format) => {
            const { images, pickers, files } = createFakeServices();
            const [photo] = pickers.cachePhotos([
                createPhoto({ width: 400, height: 200 })
            ]);
            const image = await images.decode(photo.uri, MAX_SIZE);

            await image.save("copy", { format });

            const copy = await images.decode(files.getUri("copy"), {
                maxWidth: 400,
                maxHeight: 400
            });
            expect(copy).toMatchObject({ width: 100, height: 50 });
        }
    );

    test.each([
        ["truncated", createTruncatedPhoto()],
        ["empty", { name: "empty.jpg", bytes: new Uint8Array() }],
        ["non-image", { name: "text.jpg", bytes: new Uint8Array([1, 2, 3, 4]) }]
    ])("rejects a file that is %s", async (_description, file) => {
        const { images, pickers } = createFakeServices();
        const [photo] = pickers.cachePhotos([file]);

        await expect(images.decode(photo.uri, MAX_SIZE)).rejects.toThrow("Cannot decode");
    });
});

describe("wallpaper stand-in", () => {
    test("advanceTime fires alarms and periodic jobs in order", async () => {
        const { wallpaper, clock } = createFakeServices();
        const triggers = [];
        wallpaper.onTrigger(({ trigger }) => triggers.push(trigger));
        await wallpaper.registerBackgroundTasks();
        await wallpaper.setAlarm({ time: clock.now() + 20 * 60000 });

        await wallpaper.advanceTime(31 * 60000);

        expect(triggers).toEqual(["periodic", "alarm", "periodic"]);
    });
});
