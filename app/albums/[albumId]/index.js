export { default } from "@/components/Albums/Detail/AlbumDetailScreen";
