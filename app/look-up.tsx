export { LookUpScreen as default } from "@/components/search/LookUpScreen";
