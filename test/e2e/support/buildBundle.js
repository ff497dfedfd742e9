const { request } = require("@playwright/test");

const BUILD_TIMEOUT_MS = 5 * 60 * 1000;

/** Has Metro build the bundle, so that the first test does not spend its time on it. */
module.exports = async (config) => {
    const { baseURL } = config.projects[0].use;
    const client = await request.newContext({ baseURL, timeout: BUILD_TIMEOUT_MS });
    const html = await (await client.get("/")).text();
    const [, bundleUrl] = html.match(/<script src="([^"]+\.bundle[^"]*)"/);

    const response = await client.get(bundleUrl);
    if (!response.ok()) {
        const { message } = await response.json();
        throw new Error(`Metro could not build the preview: ${message}`);
    }
    await client.dispose();
};
