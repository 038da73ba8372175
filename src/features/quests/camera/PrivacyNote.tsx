export { PrivacyNote } from "#/ui/camera/PrivacyNote";
