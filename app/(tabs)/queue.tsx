export { QueueScreen as default } from "@/components/queue/QueueScreen";
