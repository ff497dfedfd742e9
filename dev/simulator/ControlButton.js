import { useTransition } from "react";

/** A toggle when `isOn` is a boolean. It is disabled until `runAction` settles. */
const ControlButton = ({ label, isOn, runAction }) => {
    const [isRunning, startTransition] = useTransition();

    return (
        <button
            aria-pressed={isOn}
            disabled={isRunning}
            onClick={() =>
                startTransition(async () => {
                    await runAction();
                })
            }
        >
            {label}
        </button>
    );
};

export default ControlButton;
