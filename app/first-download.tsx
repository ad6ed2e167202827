export { FirstDownloadScreen as default } from "@/components/signIn/FirstDownloadScreen";
