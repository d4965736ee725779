import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {PhotoCarousel} from '../../components/PhotoCarousel';
import {useMediaUri} from '../../hooks/useMediaUri';
import {radii, spacing} from '../../theme/metrics';
import {ColourSwatches} from './ColourSwatches';
import {ModelShortcuts} from './ModelShortcuts';
import {ModelTitle} from './ModelTitle';

interface ModelHeroProps {
  model: Schemas['ModelDetail'];
  variant: Schemas['Variant'] | undefined;
  isWide: boolean;
  topInset: number;
  banner: ReactNode;
  primaryActions: ReactNode;
  onReviewsPress: () => void;
}

/** The photos, colours, name, price and shortcuts at the top of Model Detail. */
export function ModelHero({
  model,
  variant,
  isWide,
  topInset,
  banner,
  primaryActions,
  onReviewsPress,
}: ModelHeroProps) {
  const navigation = useNavigation();
  const getMediaUri = useMediaUri();
  const [photoIndex, setPhotoIndex] = useState(0);
  const [chosenColourId, setChosenColourId] = useState<string>();
  const {photos, colours} = model;

  function showPhoto(index: number): void {
    setPhotoIndex(index);
    const colour = colours.find(
      ({photoUrl}) => photoUrl === photos[index]?.url,
    );
    if (colour) {
      setChosenColourId(colour.id);
    }
  }

  function selectColour({id, photoUrl}: Schemas['Colour']): void {
    setChosenColourId(id);
    const index = photos.findIndex(({url}) => url === photoUrl);
    if (index >= 0) {
      setPhotoIndex(index);
    }
  }

  const carousel = (
    <PhotoCarousel
      uris={photos.map(({url}) => getMediaUri(url, 'hero'))}
      index={photoIndex}
      onIndexChange={showPhoto}
      onPhotoPress={index =>
        navigation.navigate('ModelGallery', {
          modelId: model.id,
          photoIndex: index,
        })
      }
      style={isWide && styles.roundedCarousel}
    />
  );
  const swatches = (
    <ColourSwatches
      colours={colours}
      selectedId={chosenColourId}
      onSelect={selectColour}
    />
  );
  const title = <ModelTitle model={model} onReviewsPress={onReviewsPress} />;
  const shortcuts = <ModelShortcuts model={model} variant={variant} />;

  if (isWide) {
    return (
      <View style={[styles.wideHero, {paddingTop: topInset}]}>
        <View style={styles.columns}>
          <View style={styles.photoColumn}>{carousel}</View>
          <View style={styles.summaryColumn}>
            {title}
            {swatches}
            {shortcuts}
            {primaryActions}
          </View>
        </View>
        {banner}
      </View>
    );
  }
  return (
    <View style={{paddingTop: topInset}}>
      {carousel}
      {banner}
      <View style={styles.summary}>
        {swatches}
        {title}
        {shortcuts}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wideHero: {gap: spacing.md},
  roundedCarousel: {borderRadius: radii.card},
  columns: {
    flexDirection: 'row',
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  photoColumn: {flex: 4},
  summaryColumn: {flex: 3, gap: spacing.xs},
  summary: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
