import { plansApi } from '@wardline/domain/plans/api'
import { router } from 'expo-router'
import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { Loaded } from '../../../components/Loaded'
import { Page } from '../../../components/shell/Page'
import { useMembership } from '../../../context/useMembership'
import { useRead } from '../../../context/useRead'
import { InvitePrompt } from '../../people/InvitePrompt'
import { GuideProgress } from './GuideProgress'
import { GuideStep } from './GuideStep'
import { useGuideSteps } from './useGuideSteps'

function openDesk(): void {
    router.dismissTo('/desk')
}

/** Leads an empty organisation to its first plan. Opened in one that already has a plan, it gives way to the desk. */
export function GuideScreen(): ReactNode {
    const { t } = useTranslation()
    const { organisation } = useMembership()
    const [isInviting, setIsInviting] = useState(false)
    const [isNeeded, setIsNeeded] = useState<boolean>()
    const plans = useRead(plansApi.list).data?.plans
    const reading = useGuideSteps(() => {
        setIsInviting(true)
    })
    if (plans && isNeeded === undefined) setIsNeeded(plans.length === 0)

    useEffect(() => {
        if (isNeeded === false) openDesk()
    }, [isNeeded])
    if (isNeeded === false) return null

    const current = reading.data?.find(({ outcome }) => !outcome)
    const stopInviting = (): void => {
        setIsInviting(false)
    }
    const footer = current?.begin ? (
        <>
            <ActionButton
                icon={current.icon}
                label={t(`admin.guide.${current.name}.title`)}
                onPress={current.begin}
            />
            <ActionButton
                kind="quiet"
                label={t('admin.guide.skip')}
                onPress={openDesk}
            />
        </>
    ) : (
        <ActionButton
            icon="map-marker-radius"
            label={t('admin.guide.openDesk')}
            onPress={openDesk}
        />
    )
    return (
        <Page
            title={isNeeded ? t('admin.guide.title') : t('common.appName')}
            subtitle={organisation.name}
            leading={<View className="w-2" />}
            footer={footer}
        >
            <Loaded from={reading}>
                {(steps) => (
                    <>
                        <GuideProgress steps={steps} />
                        {steps.map((step) => (
                            <GuideStep
                                key={step.name}
                                step={step}
                                isCurrent={step === current}
                            />
                        ))}
                    </>
                )}
            </Loaded>
            {isInviting && (
                <InvitePrompt onInvited={stopInviting} onClose={stopInviting} />
            )}
        </Page>
    )
}
