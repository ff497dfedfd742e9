export { default } from "@/components/Shell/TabLayout";
