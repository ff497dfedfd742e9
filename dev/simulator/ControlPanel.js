import { getControlGroups } from "./controlGroups";

const ControlPanel = (phone) => (
    <div className="controls">
        {Object.entries(getControlGroups(phone)).map(([title, controls]) => (
            <section key={title}>
                <h2>{title}</h2>
                {controls.map(({ label, isOn, run }, index) => (
                    <button key={index} aria-pressed={isOn} onClick={() => run()}>
                        {label}
                    </button>
                ))}
            </section>
        ))}
    </div>
);

export default ControlPanel;
