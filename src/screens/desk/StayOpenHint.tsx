import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'

export function StayOpenHint(): ReactNode {
    const { t } = useTranslation()
    return (
        <AppText variant="bodySmall" tone="neutral">
            {t('desk.stayOpen')}
        </AppText>
    )
}
