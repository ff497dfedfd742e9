import Button from "@/components/Common/Button";

import ErrorScreen from "./ErrorScreen";

/** The router's error boundary. `retry` mounts the navigator again. */
const RenderErrorScreen = ({ retry }) => (
    <ErrorScreen
        icon="image-broken-variant"
        title="Something went wrong"
        message="This screen couldn’t be shown. Your albums and settings are safe."
    >
        <Button label="Back to Albums" onPress={retry} />
    </ErrorScreen>
);

export default RenderErrorScreen;
