import type { Language } from '@wardline/domain/locales/languages'

/** Screen readers choose their voice by this. */
export function setPageLanguage(language: Language): void {
    document.documentElement.lang = language
}
