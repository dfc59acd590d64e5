import { type Language, pickLanguage } from '@wardline/domain/locales/languages'
import type { Problem } from '@wardline/domain/api/problems'
import { getLocales } from 'expo-localization'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { english } from './locales/en'
import { spanish } from './locales/es'

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof english }
    }
}

export function getDeviceLanguage(): Language {
    return pickLanguage(getLocales().map(({ languageTag }) => languageTag))
}

/** Screens reach this through `useTranslation`. Services, which have no React tree, use it directly. */
export const translator = createInstance()

void translator.use(initReactI18next).init({
    resources: { en: { translation: english }, es: { translation: spanish } },
    lng: getDeviceLanguage(),
    fallbackLng: 'en',
    initAsync: false,
    // React escapes what it shows.
    interpolation: { escapeValue: false },
})

export function formatProblem({ code, values }: Problem): string {
    return translator.t(`problems.${code}`, { replace: values })
}
