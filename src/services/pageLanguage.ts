import type { Language } from '@wardline/domain/locales/languages'

/** A phone has no page. */
export function declarePageLanguage(_language: Language): void {}
