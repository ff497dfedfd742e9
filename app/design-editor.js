export { default } from "@/components/Designs/Editor/DesignEditorScreen";
