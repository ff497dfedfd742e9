// Only Metro implements require.context, so tests replace this module.
export const routeContext = require.context("../app");
