export { default } from "@/components/Viewer/AlbumViewerScreen";
