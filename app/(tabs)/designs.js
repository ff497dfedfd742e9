export { default } from "@/components/Designs/DesignsScreen";
