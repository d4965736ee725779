import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/apiTypes';
import {DetailHeader} from '../../components/DetailHeader';
import {IconButton} from '../../components/IconButton';
import {useServices} from '../../hooks/useServices';

interface ModelHeaderProps extends Omit<
  ComponentProps<typeof DetailHeader>,
  'title' | 'actions'
> {
  model: Schemas['ModelDetail'];
}

export function ModelHeader({model, ...headerProps}: ModelHeaderProps) {
  const {t} = useTranslation();
  const {shareSheet} = useServices().device;
  const name = `${model.brandName} ${model.name}`;
  return (
    <DetailHeader
      {...headerProps}
      title={name}
      actions={
        <IconButton
          icon="share"
          variant={headerProps.isSolid ? 'plain' : 'overlay'}
          label={t('model.share')}
          onPress={() =>
            shareSheet.shareLink({
              url: model.shareUrl,
              message: t('model.shareMessage', {name}),
            })
          }
        />
      }
    />
  );
}
