import { useState } from "react";
import { FlatList, View } from "react-native";
import { MeasuredView } from "@/components/ui/measured-view";
import { ZoomableImage } from "@/components/ui/zoomable-image";
import type { Photo } from "@/database/schema/photos";
import { usePhotoLabel } from "@/hooks/use-photo-label";

interface PhotoPagerProps {
  photos: Photo[];
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

function PhotoPages({
  photos,
  pageIndex,
  onPageChange,
  width,
  height,
}: PhotoPagerProps & { width: number; height: number }) {
  const getPhotoLabel = usePhotoLabel();
  const [initialIndex] = useState(pageIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <FlatList
      horizontal
      pagingEnabled
      tabIndex={0}
      scrollEnabled={!isZoomed}
      showsHorizontalScrollIndicator={false}
      data={photos}
      keyExtractor={(photo) => photo.id}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
      onScroll={({ nativeEvent }) => onPageChange(Math.round(nativeEvent.contentOffset.x / width))}
      renderItem={({ item }) => (
        <View style={{ width, height }}>
          <ZoomableImage path={item.path} label={getPhotoLabel(item)} onZoomChange={setIsZoomed} />
        </View>
      )}
    />
  );
}

export default function PhotoPager(props: PhotoPagerProps) {
  // The key restores the page and resets the zoom after a rotation or a deletion.
  return (
    <MeasuredView>
      {(size) => <PhotoPages key={`${size.width}:${props.photos.length}`} {...size} {...props} />}
    </MeasuredView>
  );
}
