import { useTranslation } from 'react-i18next'
import { useFormats } from '../../i18n/formats'
import type { ReportLocale } from '../../services/reports/figures'

export function useReportLocale(): ReportLocale {
    const { t } = useTranslation()
    return { t, formats: useFormats() }
}
