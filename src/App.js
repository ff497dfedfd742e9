import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Provider } from "react-redux";

import AppTheme from "@/components/Common/AppTheme";
import { ServicesContext } from "@/hooks/useServices";
import { routeContext } from "@/routeContext";

// The root layout hides the splash screen once the fonts have loaded.
SplashScreen.preventAutoHideAsync();

const App = ({ store, services }) => (
    <GestureHandlerRootView style={styles.root}>
        <ServicesContext value={services}>
            <Provider store={store}>
                <AppTheme>
                    <ExpoRoot context={routeContext} />
                </AppTheme>
            </Provider>
        </ServicesContext>
    </GestureHandlerRootView>
);

const styles = StyleSheet.create({
    root: { flex: 1 }
});

export default App;
