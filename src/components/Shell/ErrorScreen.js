import { useSafeAreaInsets } from "react-native-safe-area-context";

import EmptyState from "@/components/Common/EmptyState";
import Screen from "@/components/Common/Screen";

/** An EmptyState that fills the window, without a header. */
const ErrorScreen = (props) => {
    const { top } = useSafeAreaInsets();
    return (
        <Screen scrollable contentStyle={{ paddingTop: top }}>
            <EmptyState {...props} />
        </Screen>
    );
};

export default ErrorScreen;
