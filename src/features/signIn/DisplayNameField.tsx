import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {limits} from '../../api/generated/limits';
import {TextField} from '../../components/TextField';

type DisplayNameFieldProps = Omit<ComponentProps<typeof TextField>, 'label'>;

export function DisplayNameField(props: DisplayNameFieldProps) {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('account.profile.nameLabel')}
      hint={t('account.profile.nameHint')}
      maxLength={limits.ProfileUpdate.displayName.maxLength}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
