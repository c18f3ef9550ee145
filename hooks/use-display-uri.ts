import { useServices } from "@/hooks/use-services";
import { getFileUri } from "@/services/storage/stored-files";

/** Returns the URI from which an image view loads the stored file at path. */
export function useDisplayUri(path: string): string {
  const services = useServices();
  return services.fileStore.getDisplayUri(getFileUri(services, path));
}
