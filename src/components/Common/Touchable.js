import { TouchableRipple } from "react-native-paper";

/** A labelled control whose ripple is drawn over its children and follows its corners. */
const Touchable = ({ role = "button", label, children, ...props }) => (
    <TouchableRipple borderless role={role} aria-label={label} {...props}>
        <>{children}</>
    </TouchableRipple>
);

export default Touchable;
