import { useRouter } from "expo-router";

/** Returns a function that goes back, or to the first tab if a link opened the screen. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}
