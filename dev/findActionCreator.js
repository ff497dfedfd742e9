const contexts = [
    require.context("../src/operations", true, /\.js$/),
    require.context("../src/state", true, /(Reducer|Thunks)\.js$/)
];

/** Returns the thunk or action creator that the app exports as `name`. */
export const findActionCreator = (name) => {
    const module = contexts
        .flatMap((context) => context.keys().map(context))
        .find((moduleExports) => name in moduleExports);
    if (!module) {
        throw new Error(`No operation or reducer exports name=${name}`);
    }
    return module[name];
};
