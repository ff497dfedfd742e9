export { default as ErrorBoundary } from "@/components/Shell/RenderErrorScreen";
export { default } from "@/components/Shell/RootLayout";

// A screen that a link opens has the tabs underneath it.
export const unstable_settings = { anchor: "(tabs)" };
