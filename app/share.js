export { default } from "@/components/Albums/Share/ShareScreen";
