import {catalogueApi} from '../../api/catalogueApi';
import {GalleryScreenContent} from '../../features/gallery/GalleryScreenContent';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import type {ScreenProps} from '../../navigation/routeTypes';

export function ModelGalleryScreen({route}: ScreenProps<'ModelGallery'>) {
  const {modelId, photoIndex} = route.params;
  const query = useCachedQuery(catalogueApi.endpoints.getModel, modelId);
  return (
    <GalleryScreenContent
      query={query}
      initialIndex={photoIndex}
      toAlbum={model => ({
        title: `${model.brandName} ${model.name}`,
        photos: model.photos,
      })}
    />
  );
}
