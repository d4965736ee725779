import {memo} from 'react';
import type {Schemas} from '../../api/apiTypes';
import {VehicleTile} from '../../components/VehicleTile';
import {useModelLabels} from './useModelLabels';

interface ModelTileProps {
  model: Schemas['ModelSummary'];
  onPress: (modelId: string) => void;
}

export const ModelTile = memo(function ModelTile({
  model,
  onPress,
}: ModelTileProps) {
  const {startingPrice, summary} = useModelLabels(model);
  return (
    <VehicleTile
      photoPath={model.coverUrl}
      overline={model.brandName}
      title={model.name}
      price={startingPrice}
      footnote={model.status === 'upcoming' ? summary : undefined}
      onPress={() => onPress(model.id)}
    />
  );
});
