import type { WelfareCheck } from '@wardline/domain/welfare/schemas'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { GuardedRows } from '../../components/PressGuard'
import { SectionTitle } from '../../components/SectionTitle'
import { CheckRow } from './CheckRow'

export const MAX_CHECKS = 3

interface WelfareSummaryProps {
    readonly checks: readonly WelfareCheck[]
    readonly rowsAbove: number
}

/** A running timer, an open check, or an answer that an operator was waiting for. */
export function belongsInSummary({ reason, outcome }: WelfareCheck): boolean {
    return outcome === null || (reason === 'desk' && outcome === 'ok')
}

function openWelfare(): void {
    router.navigate('/welfare')
}

export function WelfareSummary({
    checks,
    rowsAbove,
}: WelfareSummaryProps): ReactNode {
    const { t } = useTranslation()
    if (checks.length === 0) return null
    return (
        <View className="gap-1">
            <SectionTitle>{t('welfare.desk.list')}</SectionTitle>
            <GuardedRows rowsAbove={rowsAbove}>
                {checks.slice(0, MAX_CHECKS).map((check) => (
                    <CheckRow
                        key={check.id}
                        named
                        check={check}
                        onPress={openWelfare}
                    />
                ))}
            </GuardedRows>
            {checks.length > MAX_CHECKS && (
                <ActionButton
                    kind="quiet"
                    label={t('welfare.desk.all', { count: checks.length })}
                    onPress={openWelfare}
                />
            )}
        </View>
    )
}
