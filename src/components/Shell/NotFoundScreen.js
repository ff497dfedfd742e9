import { useRouter } from "expo-router";

import Button from "@/components/Common/Button";

import ErrorScreen from "./ErrorScreen";

const NotFoundScreen = () => {
    const router = useRouter();
    return (
        <ErrorScreen
            icon="map-marker-question-outline"
            title="There’s nothing here"
            message="The link that you followed doesn’t lead anywhere in Wallturn."
        >
            <Button label="Go to Albums" onPress={() => router.dismissTo("/")} />
        </ErrorScreen>
    );
};

export default NotFoundScreen;
