export { default } from "@/components/Schedule/ScheduleScreen";
