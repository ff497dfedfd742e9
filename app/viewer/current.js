export { default } from "@/components/Viewer/CurrentViewerScreen";
