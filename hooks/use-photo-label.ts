import { useTranslation } from "react-i18next";
import type { Photo } from "@/database/schema/photos";
import { useFormatters } from "@/hooks/use-formatters";

/** Returns a function that names a photo for screen readers: its caption, or else its time. */
export function usePhotoLabel(): (photo: Pick<Photo, "caption" | "takenAt">) => string {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return ({ caption, takenAt }) =>
    caption ?? t("photos.takenAt", { time: formatDateTime(takenAt) });
}
