export { DeviceQrScreen as default } from "@/components/signIn/DeviceQrScreen";
