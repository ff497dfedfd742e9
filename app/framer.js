export { default } from "@/components/Framer/FramerScreen";
