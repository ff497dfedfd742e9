export { default } from "@/components/Designs/DesignViewerScreen";
