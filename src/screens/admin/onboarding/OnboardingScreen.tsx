import { plansApi } from '@wardline/domain/plans/api'
import { router } from 'expo-router'
import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { QueryView } from '../../../components/QueryView'
import { Page } from '../../../components/shell/Page'
import { useMembership } from '../../../context/useMembership'
import { useApiQuery } from '../../../context/useApiQuery'
import { InviteDialog } from '../../people/InviteDialog'
import { OnboardingProgress } from './OnboardingProgress'
import { OnboardingStep } from './OnboardingStep'
import { useOnboardingSteps } from './useOnboardingSteps'

function openDesk(): void {
    router.dismissTo('/desk')
}

/** Leads an empty organisation to its first plan. Opened in one that already has a plan, it redirects to the desk. */
export function OnboardingScreen(): ReactNode {
    const { t } = useTranslation()
    const { organisation } = useMembership()
    const [isInviting, setIsInviting] = useState(false)
    const [isNeeded, setIsNeeded] = useState<boolean>()
    const plans = useApiQuery(plansApi.list).data?.plans
    const query = useOnboardingSteps(() => {
        setIsInviting(true)
    })
    if (plans && isNeeded === undefined) setIsNeeded(plans.length === 0)

    useEffect(() => {
        if (isNeeded === false) openDesk()
    }, [isNeeded])
    if (isNeeded === false) return null

    const current = query.data?.find(({ outcome }) => !outcome)
    const stopInviting = (): void => {
        setIsInviting(false)
    }
    const footer = current?.start ? (
        <ActionButton
            icon={current.icon}
            label={t(`admin.onboarding.${current.name}.title`)}
            onPress={current.start}
        />
    ) : (
        <ActionButton
            icon="map-marker-radius"
            label={t('admin.onboarding.openDesk')}
            onPress={openDesk}
        />
    )
    return (
        <Page
            title={isNeeded ? t('admin.onboarding.title') : t('common.appName')}
            subtitle={organisation.name}
            leading={<View className="w-2" />}
            secondary={
                current?.start && (
                    <ActionButton
                        kind="quiet"
                        label={t('admin.onboarding.skip')}
                        onPress={openDesk}
                    />
                )
            }
            footer={footer}
        >
            <QueryView query={query}>
                {(steps) => (
                    <>
                        <OnboardingProgress steps={steps} />
                        {steps.map((step) => (
                            <OnboardingStep
                                key={step.name}
                                step={step}
                                isCurrent={step === current}
                            />
                        ))}
                    </>
                )}
            </QueryView>
            {isInviting && (
                <InviteDialog onInvited={stopInviting} onClose={stopInviting} />
            )}
        </Page>
    )
}
