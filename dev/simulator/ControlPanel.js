import { getControlGroups } from "./controlGroups";

const ControlPanel = (phone) => (
    <div className="controls">
        {Object.entries(getControlGroups(phone)).map(([title, controls]) => (
            <section key={title}>
                <h2>{title}</h2>
                <div>
                    {controls.map(({ label, isOn, run }, index) => (
                        <button key={index} aria-pressed={isOn} onClick={() => run()}>
                            {label}
                        </button>
                    ))}
                </div>
            </section>
        ))}
    </div>
);

export default ControlPanel;
