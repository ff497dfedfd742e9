import { registerRootComponent } from "expo";

import { registerTriggers } from "@/operations/triggers";
import { createDeviceServices } from "@/services";
import { createStore } from "@/state/store";

const services = createDeviceServices();
const store = createStore(services);
store.dispatch(registerTriggers());

const Root = () => {
    // Required here, so that a background start evaluates no screen module.
    const App = require("@/App").default;
    return <App store={store} services={services} />;
};

registerRootComponent(Root);
