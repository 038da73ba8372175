export { Prompt as QuestPrompt } from "#/ui/components/Prompt";
