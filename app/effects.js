export { default } from "@/components/Effects/EffectsScreen";
