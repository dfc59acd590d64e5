import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/Notice'
import { useUnsentWork } from '../../context/patroller/useUnsentWork'

interface UnsentWarningProps {
    readonly name: string
}

/** What a colleague would leave stranded on this phone by signing in. */
export function UnsentWarning({ name }: UnsentWarningProps): ReactNode {
    const { t } = useTranslation()
    const { sos: hasSos, items: count } = useUnsentWork()
    if (hasSos)
        return (
            <Notice
                icon="alarm-light"
                tone="emergency"
                text={t('auth.unsentSos', { name })}
            />
        )
    if (count === 0) return null
    return (
        <Notice
            icon="cloud-sync-outline"
            tone="warn"
            text={t('auth.unsentWork', { name, count })}
        />
    )
}
