import { Tabs } from "expo-router/js-tabs";

import TabBar from "./TabBar";

const TabLayout = () => (
    <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
    >
        <Tabs.Screen name="index" options={{ title: "Albums" }} />
        <Tabs.Screen name="schedule" options={{ title: "Schedule" }} />
        <Tabs.Screen name="designs" options={{ title: "Designs" }} />
        <Tabs.Screen name="settings" options={{ title: "Settings" }} />
    </Tabs>
);

export default TabLayout;
