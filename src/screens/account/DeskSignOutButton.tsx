import {
    type DeskCoverage,
    handoverApi,
} from '@wardline/domain/alerts/handoverApi'
import { SECOND } from '@wardline/domain/time/units'
import { useMutation } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { FigureCard } from '../../components/FigureCard'
import { FormDialog } from '../../components/forms/FormDialog'
import { Notice } from '../../components/Notice'
import { useUnsentWork } from '../../context/patroller/useUnsentWork'
import { useServices } from '../../context/ServicesContext'

const CHECK_TIMEOUT = 5 * SECOND

function Unwatched({
    alerts,
    emergencies,
    onPatrol,
}: Readonly<DeskCoverage>): ReactNode {
    const { t } = useTranslation()
    return (
        <>
            {emergencies > 0 && (
                <Notice
                    icon="alarm-light"
                    tone="bad"
                    text={t('handover.lastDesk.emergencies', {
                        count: emergencies,
                    })}
                />
            )}
            <FigureCard
                figures={[
                    { label: t('handover.lastDesk.alerts'), value: alerts },
                    { label: t('handover.lastDesk.onPatrol'), value: onPatrol },
                ]}
            />
        </>
    )
}

/** Signs out at once where the server says that another desk is connected, and otherwise warns first. */
export function DeskSignOutButton(): ReactNode {
    const { t } = useTranslation()
    const { api, session } = useServices()
    const isFocused = useIsFocused()
    // A patroller who was made an operator may still hold some.
    const unsent = useUnsentWork().items
    const check = useMutation({
        networkMode: 'always',
        mutationFn: () => api.withTimeout(CHECK_TIMEOUT)(handoverApi.coverage),
        onSuccess: ({ otherDesk }) =>
            otherDesk && unsent === 0 ? session.signOut() : undefined,
    })
    const coverage = check.data
    const isLast = coverage?.otherDesk === false
    const deskWarning = isLast ? 'lastDesk' : check.isError && 'maybeLastDesk'

    return (
        <>
            <ActionButton
                kind="danger"
                icon="logout"
                label={t('auth.signOut')}
                busy={check.isPending}
                onPress={() => {
                    check.mutate()
                }}
            />
            {isFocused && (deskWarning || (check.isSuccess && unsent > 0)) && (
                <FormDialog
                    title={t(
                        deskWarning
                            ? `handover.${deskWarning}.title`
                            : 'account.signOut.unsentTitle',
                    )}
                    text={
                        deskWarning
                            ? t(`handover.${deskWarning}.hint`)
                            : undefined
                    }
                    dismissLabel={t('account.signOut.stay')}
                    action={{
                        label: t('account.signOut.anyway'),
                        destructive: true,
                        onPress: () => void session.signOut(),
                    }}
                    onDismiss={check.reset}
                >
                    {isLast && <Unwatched {...coverage} />}
                    {unsent > 0 && (
                        <Notice
                            icon="cloud-off-outline"
                            tone="warn"
                            text={t('account.signOut.unsent', {
                                count: unsent,
                            })}
                        />
                    )}
                </FormDialog>
            )}
        </>
    )
}
