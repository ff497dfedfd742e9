export { default } from "@/components/Help/HelpScreen";
