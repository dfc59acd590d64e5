import { useMutation } from '@tanstack/react-query'
import type { Round } from '@wardline/domain/rounds/schemas'
import { getOpeningTime, isWithinWindow } from '@wardline/domain/rounds/status'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { ErrorNotice } from '../../../components/ErrorNotice'
import { Notice } from '../../../components/Notice'
import { useMyRounds } from '../../../context/patroller/useMyRounds'
import { useServices } from '../../../context/ServicesContext'
import { useMembership } from '../../../context/useMembership'
import { useNotificationPermission } from '../../../context/useNotificationPermission'
import { useNow } from '../../../context/useNow'
import { useFormats } from '../../../i18n/formats'
import { patrolPaths } from '../patrolPaths'
import { isPatrolledBy } from '../agenda'
import { BackgroundLocationDialog } from './BackgroundLocationDialog'
import {
    type BlockingPermission,
    LocationPermissionDialog,
} from './LocationPermissionDialog'

interface StartActionProps {
    readonly round: Round
}

function useRoundInProgress(): Round | undefined {
    const { user } = useMembership()
    return useMyRounds().data?.find((mine) => isPatrolledBy(mine, user.id))
}

/** Why the round cannot be started yet. */
export function StartNotice({ round }: StartActionProps): ReactNode {
    const { t } = useTranslation()
    const { time, span } = useFormats()
    const now = useNow()
    const other = useRoundInProgress()
    const opening = getOpeningTime(round)

    if (now < opening)
        return (
            <Notice
                icon="clock-outline"
                tone="neutral"
                text={t('patrol.round.opensAt', {
                    time: time(opening, round.clock),
                    span: span(opening - now),
                })}
            />
        )
    if (!other) return null
    return (
        <Notice
            icon="walk"
            tone="warn"
            text={t('patrol.round.busy', { name: other.name })}
            action={{
                label: t('patrol.round.openOther'),
                onPress: () => {
                    router.replace(patrolPaths.round(other))
                },
            }}
        />
    )
}

export function StartAction({ round }: StartActionProps): ReactNode {
    const { t } = useTranslation()
    const {
        patrol,
        clock,
        devices: { locator, system },
    } = useServices()
    const now = useNow()
    const other = useRoundInProgress()
    const notifications = useNotificationPermission()

    /** `wantsAlways` is the answer to the explanation, once it has been shown. */
    async function start(
        wantsAlways?: boolean,
    ): Promise<BlockingPermission | 'unexplained' | null> {
        const permission = await locator.askPermission('foreground')
        if (permission !== 'foreground' && permission !== 'always') {
            system.haptic('failure')
            return permission === 'approximate' ? permission : 'denied'
        }
        if (wantsAlways === undefined && (await locator.canAskForAlways()))
            return 'unexplained'
        if (wantsAlways) await locator.askPermission('always')
        if (notifications.permission === 'undetermined')
            await notifications.ask()

        // The round's window can close while a permission dialog is open.
        if (isWithinWindow(round, clock.now())) {
            await patrol.start(round)
            system.haptic('success')
        }
        return null
    }

    const startMutation = useMutation({ mutationFn: start })

    return (
        <>
            <ErrorNotice text={startMutation.error?.message} />
            <ActionButton
                icon="play"
                label={t('patrol.round.start')}
                busy={startMutation.isPending}
                disabled={other !== undefined || !isWithinWindow(round, now)}
                onPress={() => {
                    startMutation.mutate(undefined)
                }}
            />
            {startMutation.data === 'unexplained' && (
                <BackgroundLocationDialog
                    onAnswer={startMutation.mutate}
                    onDismiss={startMutation.reset}
                />
            )}
            {startMutation.data && startMutation.data !== 'unexplained' && (
                <LocationPermissionDialog
                    permission={startMutation.data}
                    onDismiss={startMutation.reset}
                />
            )}
        </>
    )
}
