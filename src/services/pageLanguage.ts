import type { Language } from '@wardline/domain/locales/languages'

/** A phone has no page. */
export function setPageLanguage(_language: Language): void {}
