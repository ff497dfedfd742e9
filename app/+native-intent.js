export { redirectSystemPath } from "@/utils/shareUrl";
