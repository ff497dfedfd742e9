import Constants from "expo-constants";

export const application = {
    getVersion: () => Constants.expoConfig.version
};
