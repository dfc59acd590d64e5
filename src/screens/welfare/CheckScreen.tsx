import { useIsFocused } from 'expo-router'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'
import { AppText } from '../../components/AppText'
import { BaseButton } from '../../components/BaseButton'
import { PressGuard } from '../../components/PressGuard'
import { Page } from '../../components/shell/Page'
import { leavePage } from '../../components/shell/PageHeader'
import { useServices } from '../../context/ServicesContext'
import { isTimer } from '../../services/patroller/welfare/phoneChecks'
import { useIsSendingSos } from '../emergency/useHold'
import { CountdownRing } from './CountdownRing'
import { ExtendButton } from './ExtendButton'

const MAX_RING_SIZE = 190

/** "Are you OK?". It closes itself once nothing is being asked. */
export function CheckScreen(): ReactNode {
    const { t } = useTranslation()
    const { devices, welfare } = useServices()
    const check = useStore(welfare.store, ({ asking }) => asking)
    const { height } = useWindowDimensions()
    const isSendingSos = useIsSendingSos()
    const isOver = useIsFocused() && !check && !isSendingSos

    useEffect(() => {
        if (isOver) leavePage()
    }, [isOver])

    if (!check) return null
    const footer = (
        <PressGuard>
            <BaseButton
                mode="contained"
                icon="check"
                label={t('welfare.ok')}
                largeLabel
                minHeight={88}
                onPress={() => {
                    welfare.answer(check)
                    devices.system.haptic('success')
                }}
            />
        </PressGuard>
    )
    return (
        <Page
            leading={<View className="w-2" />}
            title={t('welfare.check.title')}
            secondary={isTimer(check) && <ExtendButton timer={check} />}
            footer={footer}
        >
            <View className="grow items-center justify-center gap-3">
                <CountdownRing
                    dueAt={check.dueAt}
                    size={Math.min(MAX_RING_SIZE, height / 4.5)}
                />
                <View role="alert" className="items-center gap-2">
                    <AppText
                        role="heading"
                        aria-level={2}
                        variant="headlineLarge"
                        centred
                    >
                        {t('welfare.check.question')}
                    </AppText>
                    <AppText variant="bodyLarge" tone="neutral" centred>
                        {t(`welfare.check.reasons.${check.reason}`, {
                            minutes: check.minutes ?? 0,
                            operator: check.askedBy?.name ?? '',
                        })}
                        {'\n'}
                        {check.dueAt === null
                            ? t('welfare.check.uncounted')
                            : t('welfare.check.otherwise')}
                    </AppText>
                </View>
            </View>
        </Page>
    )
}
