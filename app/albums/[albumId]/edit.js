export { default } from "@/components/Albums/Form/EditAlbumScreen";
