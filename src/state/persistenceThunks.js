/** Loads the stored state once per process. Resolves to whether it is loaded. */
export const hydrateStore =
    () =>
    (dispatch, getState, { persistence }) =>
        persistence.hydrate();

/** Dispatches `actions` and stores them in one write. Rejects after a rollback. */
export const commit =
    (...actions) =>
    async (dispatch, getState, { persistence }) => {
        for (const action of actions) dispatch(action);
        await persistence.save();
    };
