import SegmentedControl from "@/components/Common/SegmentedControl";

const FIT_OPTIONS = [
    { value: "fill", label: "Fill" },
    { value: "blurFit", label: "Whole picture" }
];

const FitControl = (props) => <SegmentedControl options={FIT_OPTIONS} {...props} />;

export default FitControl;
