import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/apiTypes';
import {DetailHeader} from '../../components/DetailHeader';
import {IconButton} from '../../components/IconButton';
import {createModelSnapshot} from '../../domain/vehicleSnapshot';
import {useShareLink} from '../../hooks/useShareLink';
import {ShortlistButton} from '../shortlist/ShortlistButton';

interface ModelHeaderProps extends Omit<
  ComponentProps<typeof DetailHeader>,
  'title' | 'actions'
> {
  model: Schemas['ModelDetail'];
}

export function ModelHeader({model, ...headerProps}: ModelHeaderProps) {
  const {t} = useTranslation();
  const shareLink = useShareLink();
  const name = `${model.brandName} ${model.name}`;
  const variant = headerProps.isSolid ? 'plain' : 'overlay';
  return (
    <DetailHeader
      {...headerProps}
      title={name}
      actions={
        <>
          <ShortlistButton
            vehicle={createModelSnapshot(model)}
            variant={variant}
          />
          <IconButton
            icon="share"
            variant={variant}
            label={t('model.share')}
            onPress={() =>
              shareLink({
                url: model.shareUrl,
                message: t('model.shareMessage', {name}),
              })
            }
          />
        </>
      }
    />
  );
}
