export { default } from "@/components/Schedule/PictureChooserScreen";
