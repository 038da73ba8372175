export { QuestViewfinder as Viewfinder } from "./QuestViewfinder";
