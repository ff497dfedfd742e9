import Button from "@/components/Common/Button";
import DarkTheme from "@/components/Common/DarkTheme";
import EmptyState from "@/components/Common/EmptyState";
import Header from "@/components/Common/Header";
import Screen from "@/components/Common/Screen";
import { useGoBack } from "@/hooks/useGoBack";

/** Replaces a full-screen tool that has no picture to show. */
const NoPictureScreen = ({ title, message }) => {
    const goBack = useGoBack();

    return (
        <DarkTheme>
            <Screen scrollable header={<Header />}>
                <EmptyState icon="image-outline" title={title} message={message}>
                    <Button variant="secondary" label="Go back" onPress={goBack} />
                </EmptyState>
            </Screen>
        </DarkTheme>
    );
};

export default NoPictureScreen;
