import { useTranslation } from 'react-i18next';
import { useServices } from '../../services';
import { Button } from '../../ui/button';
import { HeadsetIcon } from '../../ui/icons';
import { useAction } from '../../ui/use-action';
import { buildSupportLink } from './support-link';

interface Props {
  supportUrl: string | null | undefined;
  /** Also copied to the clipboard, for a chat that takes no prepared text. */
  message?: string;
  variant?: 'secondary';
}

export function SupportButton({ supportUrl, message, variant }: Props) {
  const { t } = useTranslation();
  const { device } = useServices();
  const openChat = useAction(async (url: string) => {
    if (message) await device.writeClipboard(message);
    await device.openUrl(buildSupportLink(url, message));
  });
  if (!supportUrl) return null;
  return (
    <Button
      variant={variant}
      icon={HeadsetIcon}
      label={t('support.openChat')}
      onPress={() => openChat.mutate(supportUrl)}
    />
  );
}
