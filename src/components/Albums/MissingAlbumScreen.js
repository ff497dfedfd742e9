import { useRouter } from "expo-router";

import Button from "@/components/Common/Button";
import EmptyState from "@/components/Common/EmptyState";
import Header from "@/components/Common/Header";
import Screen from "@/components/Common/Screen";

const MissingAlbumScreen = () => {
    const router = useRouter();
    return (
        <Screen scrollable header={<Header />}>
            <EmptyState icon="image-off-outline" title="This album no longer exists">
                <Button label="Go to Albums" onPress={() => router.dismissTo("/")} />
            </EmptyState>
        </Screen>
    );
};

export default MissingAlbumScreen;
