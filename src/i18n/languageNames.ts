import type { Language } from '@wardline/domain/locales/languages'

/** Each language under its own name, so that it can be found from any other. */
export const LANGUAGE_NAMES: readonly { value: Language; label: string }[] = [
    { value: 'en', label: 'English' },
    { value: 'es', label: 'Español' },
]
