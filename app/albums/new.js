export { default } from "@/components/Albums/Form/NewAlbumScreen";
