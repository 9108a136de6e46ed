import { useTranslation } from 'react-i18next';
import { IconButton } from './button';
import { Icon } from './icon';
import { SearchIcon, XIcon } from './icons';
import { TextField } from './text-field';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: Props) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon={XIcon}
      color="textMuted"
      label={t('common.clear')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      isCompact
      maxLength={100}
      returnKeyType="search"
      leading={<Icon icon={SearchIcon} size={20} />}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
