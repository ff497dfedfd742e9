export { default } from "@/components/Schedule/RuleEditorScreen";
