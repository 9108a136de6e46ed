import { LANGUAGES } from '@pos/contract/locale';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { LanguagePreference } from '../../i18n/i18n';
import { useServices } from '../../services';
import { BottomSheet, OptionList } from '../../ui/bottom-sheet';
import { KeyRoundIcon, LanguagesIcon, LogOutIcon, TrashIcon, WalletIcon } from '../../ui/icons';
import { LinkRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAccount } from '../access/account';
import { useSignOut } from '../access/use-sign-out';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { device } = useServices();
  const { store, formatters } = useAccount();
  const signOut = useSignOut();
  const threshold = store.low_balance_threshold;

  return (
    <Screen
      title={t('settings.title')}
      hero={
        <>
          <Text variant="headline" color="onHeader">
            {store.name}
          </Text>
          <Text color="onHeaderMuted" selectable>
            {t('settings.terminal', { terminalId: store.terminal_id })}
          </Text>
        </>
      }
    >
      <View>
        <LinkRow
          icon={KeyRoundIcon}
          label={t('settings.changePin')}
          onPress={() => router.navigate('/settings/pin')}
        />
        <LinkRow
          icon={WalletIcon}
          label={t('settings.lowBalance')}
          value={
            threshold
              ? t('settings.below', { amount: formatters.formatMoney(threshold) })
              : t('settings.notSet')
          }
          onPress={() => router.navigate('/settings/low-balance')}
        />
        <LanguageRow />
        <LinkRow
          icon={TrashIcon}
          label={t('deletion.title')}
          value={store.deletion_requested_at ? t('deletion.requestedTitle') : undefined}
          onPress={() => router.navigate('/settings/deletion')}
        />
        <LinkRow icon={LogOutIcon} label={t('settings.signOut')} onPress={signOut} />
      </View>
      <Text variant="small" color="textMuted" isCentered>
        {t('settings.version', { version: device.appVersion })}
      </Text>
    </Screen>
  );
}

function LanguageRow() {
  const { t } = useTranslation();
  const { languageStore } = useServices();
  const { preference } = useStore(languageStore);
  const [isOpen, setIsOpen] = useState(false);
  const getLabel = (option: LanguagePreference) => t(`settings.languages.${option}`);

  function selectLanguage(option: LanguagePreference) {
    setIsOpen(false);
    languageStore.setState({ preference: option });
  }

  return (
    <>
      <LinkRow
        icon={LanguagesIcon}
        label={t('settings.language')}
        value={getLabel(preference)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={t('settings.language')} onClose={() => setIsOpen(false)}>
          <OptionList
            options={['phone', ...LANGUAGES]}
            selected={preference}
            getLabel={getLabel}
            onSelect={selectLanguage}
          />
        </BottomSheet>
      )}
    </>
  );
}
