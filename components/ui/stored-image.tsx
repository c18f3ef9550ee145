import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { useDisplayUri } from "@/hooks/use-display-uri";

interface StoredImageProps {
  /** Relative to the data directory. */
  path: string;
  /** Omit it inside a control that has its own label. */
  label?: string;
  /** Sets the size and the corner radius. */
  className: string;
}

/** Fills its box with a stored image. An icon shows while it loads, or if it cannot be read. */
export function StoredImage({ path, label, className }: StoredImageProps) {
  const uri = useDisplayUri(path);
  return (
    <View
      aria-hidden={!label}
      className={`items-center justify-center overflow-hidden bg-surface ${className}`}
    >
      <Icon name="image-outline" color="muted" />
      <Image
        source={{ uri }}
        recyclingKey={path}
        accessible={Boolean(label)}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
