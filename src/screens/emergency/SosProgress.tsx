import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Beacon } from '../../components/Beacon'
import type { Emblem } from '../../components/emblems'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { Panel } from '../../components/Panel'
import { Words } from '../../components/Words'
import { useFormats } from '../../i18n/formats'
import type { SosStage } from '../../services/field/sos/sosProgress'
import type { SosState } from '../../stores/sosStore'
import { sosSteps } from './sosSteps'

interface SosProgressProps {
    readonly state: SosState
    readonly stage: SosStage
    /** Whether this phone is getting through to the server. */
    readonly inTouch: boolean
    readonly hasFix: boolean
    readonly now: number
}

// On a short phone the beacon gives way to the steps and notices.
const ROOM_FOR_WORDS = 660
const BEACON = { least: 72, most: 200 }

const BEACONS: Record<SosStage, Emblem> = {
    unsent: { icon: 'alarm-light', tone: 'emergency' },
    open: { icon: 'alarm-light', tone: 'emergency' },
    acknowledged: { icon: 'account-check', tone: 'primary' },
    resolved: { icon: 'shield-check', tone: 'good' },
}

function sharingOf({
    state,
    stage,
    inTouch,
    hasFix,
}: SosProgressProps): 'ended' | 'willShare' | 'none' | 'shared' | 'lastOnly' {
    if (stage === 'resolved') return 'ended'
    if (stage === 'unsent' || !state.alert?.position)
        return hasFix ? 'willShare' : 'none'
    return inTouch && state.pressId !== null ? 'shared' : 'lastOnly'
}

export function SosProgress(progress: SosProgressProps): ReactNode {
    const { state, stage, now } = progress
    const { t } = useTranslation()
    const formats = useFormats()
    const spare = useWindowDimensions().height - ROOM_FOR_WORDS
    const operator = stage === 'acknowledged' && state.alert?.acknowledged?.by
    return (
        <>
            <View aria-live="assertive" className="items-center gap-1 pt-2">
                {spare >= BEACON.least && (
                    <Beacon
                        {...BEACONS[stage]}
                        size={Math.min(BEACON.most, spare)}
                    />
                )}
                <Words
                    role="heading"
                    aria-level={2}
                    variant="headlineMedium"
                    centred
                    style={{ marginTop: 8 }}
                >
                    {t(`emergency.stages.${stage}`)}
                </Words>
                {operator ? (
                    <Words variant="titleMedium" tone="primary" centred>
                        {t('emergency.handledBy', { name: operator.name })}
                    </Words>
                ) : null}
                <Words tone="neutral" centred>
                    {t(`emergency.position.${sharingOf(progress)}`)}
                </Words>
            </View>
            <Panel className="px-gutter py-2">
                {sosSteps(state, { t, formats, now }).map(
                    ({ title, detail, ...emblem }) => (
                        <ListRow
                            key={title}
                            title={title}
                            detail={detail}
                            leading={<IconDisc {...emblem} />}
                        />
                    ),
                )}
            </Panel>
        </>
    )
}
