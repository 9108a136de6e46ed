import { getLanguage, type Language } from '@pos/contract/locale';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { AppState } from 'react-native';
import type { Device } from '../device/device';
import { loadPersistedStore, type PersistedStore } from '../device/persisted-store';
import en from './en.json';
import es from './es.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type LanguagePreference = Language | 'phone';
export type LanguageStore = PersistedStore<{ preference: LanguagePreference }>;

/** Starts i18next, and keeps its language in step with the returned store and with the phone. */
export async function initializeI18n(device: Device): Promise<LanguageStore> {
  const store = await loadPersistedStore<{ preference: LanguagePreference }>(
    device.storage,
    'language',
    {
      preference: 'phone',
    },
  );

  function resolveLanguage(): Language {
    const { preference } = store.getState();
    return preference === 'phone' ? getLanguage(device.getLocale()) : preference;
  }

  // Hermes has no Intl.PluralRules. i18next then uses "one" and "other", as both languages do.
  const i18n = createInstance().use(initReactI18next);
  await i18n.init({
    lng: resolveLanguage(),
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    interpolation: { escapeValue: false },
  });

  function applyLanguage() {
    if (resolveLanguage() !== i18n.language) void i18n.changeLanguage(resolveLanguage());
  }
  store.subscribe(applyLanguage);
  AppState.addEventListener('change', applyLanguage);
  return store;
}
