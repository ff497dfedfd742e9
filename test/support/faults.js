import { mapValues } from "es-toolkit";

// The asynchronous functions that read or change what survives the app's process.
const IO_FUNCTION_NAMES = {
    storage: ["get", "set", "remove", "getKeys"],
    files: [
        "readBytes",
        "writeBytes",
        "readText",
        "writeText",
        "exists",
        "list",
        "getSize",
        "move",
        "remove",
        "getFreeBytes",
        "getChecksum",
        "copyFromUri",
        "copyToDirectory"
    ],
    images: ["decode"],
    archive: ["zip", "unzip", "unzipEntry", "listFiles"],
    wallpaper: ["setWallpaper"]
};

/** Returns services whose I/O calls go through `intercept(callName, proceed)`. */
export const interceptCalls = (services, intercept) => {
    const wrapFunction =
        (callName, implementation) =>
        async (...args) =>
            intercept(callName, () => implementation(...args));

    const wrappedServices = mapValues(IO_FUNCTION_NAMES, (names, serviceName) =>
        mapValues(services[serviceName], (implementation, name) =>
            names.includes(name)
                ? wrapFunction(`${serviceName}.${name}`, implementation)
                : implementation
        )
    );

    const { decode } = wrappedServices.images;
    wrappedServices.images.decode = async (...args) => {
        const image = await decode(...args);
        return { ...image, save: wrapFunction("images.save", image.save) };
    };

    return { ...services, ...wrappedServices };
};

/**
 * Simulates the death of the process. From the first call for which
 * `shouldKill(callName)` is true, no I/O call of the returned `services` runs or
 * settles, and `killed` resolves. Restart on the original `services`.
 */
export const createKillableServices = (services, shouldKill) => {
    let isKilled = false;
    let reportKill;
    const killed = new Promise((resolve) => {
        reportKill = resolve;
    });

    const intercept = (callName, proceed) => {
        isKilled ||= shouldKill(callName);
        if (!isKilled) {
            return proceed();
        }
        reportKill();
        return new Promise(() => {});
    };

    return { services: interceptCalls(services, intercept), killed };
};
