import { Stack } from "expo-router";

export default function DetailsLayout() {
  return <Stack screenOptions={{ headerShown: false, animation: "slide_from_right" }} />;
}
