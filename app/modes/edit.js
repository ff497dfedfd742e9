export { default } from "@/components/Settings/ModeEditorScreen";
