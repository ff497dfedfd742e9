import { useSelector } from "react-redux";

import Banner from "@/components/Common/Banner";
import { useOperation } from "@/hooks/useOperation";
import { dismissScreenError } from "@/operations/schedule";
import { retryChange } from "@/operations/wallpaper/manualChanges";
import { SCREEN_NAMES } from "@/utils/screens";

const MESSAGES = {
    setFailed: "Android didn’t accept the new wallpaper, so the old one is still there.",
    unreadable:
        "The picture couldn’t be opened. Remove it from its album and add it again.",
    writeFailed: "The picture couldn’t be prepared. Your phone’s storage may be full."
};

const FailureBanner = ({ screen }) => {
    const runOperation = useOperation();
    const errorCode = useSelector((state) => state.rotation[screen].errorCode);
    if (!errorCode) return null;

    return (
        <Banner
            tone="error"
            title={`${SCREEN_NAMES[screen]} wallpaper didn’t change`}
            message={MESSAGES[errorCode]}
            actionLabel="Try again"
            onAction={() => runOperation(retryChange(screen))}
            onDismiss={() => runOperation(dismissScreenError(screen))}
        />
    );
};

export default FailureBanner;
