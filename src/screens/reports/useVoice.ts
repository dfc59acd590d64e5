import { useTranslation } from 'react-i18next'
import { useFormats } from '../../i18n/formats'
import type { Voice } from '../../services/reports/figures'

export function useVoice(): Voice {
    const { t } = useTranslation()
    return { t, formats: useFormats() }
}
