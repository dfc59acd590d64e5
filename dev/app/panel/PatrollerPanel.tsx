import { metresBetween, offsetPoint } from '@wardline/domain/geo/distance'
import type { Point } from '@wardline/domain/geo/position'
import type { Round } from '@wardline/domain/rounds/schemas'
import type { Checkpoint } from '@wardline/domain/sites/schemas'
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { findNextVisit } from '../../../src/components/rounds/nextVisit'
import { useMyRounds } from '../../../src/context/patroller/useMyRounds'
import { newTagUid } from '../phone/newTagUid'
import type { PhoneState } from '../phone/simulatedPhone'
import { walkTo } from '../phone/walkTo'
import { PanelButton } from './PanelButton'
import { ButtonGroup } from './ButtonGroup'
import { MemberPanel } from './MemberPanel'
import { PhoneSetting } from './PhoneSetting'
import { usePhone } from './usePhone'

const AT_CHECKPOINT_M = 2
const NEARBY_M = 15
const DISTANCES_M = [20, 40, 80, 200]
const ANOTHER_SITE_M = 1000

function getPointNear(checkpoint: Point, metres: number): Point {
    return offsetPoint(checkpoint, metres, 200)
}

function findCurrentRound(rounds: readonly Round[]): Round | undefined {
    return (
        rounds.find(({ status }) => status === 'in_progress') ??
        rounds.find(({ status }) => status === 'scheduled')
    )
}

function formatPhonePosition(
    { point, tag, airplane }: PhoneState,
    target: Checkpoint,
): string {
    const place = point
        ? `${Math.round(metresBetween(point, target))} m from ${target.name}`
        : 'No GPS fix'
    return [airplane && 'Airplane mode', tag && 'Holding a tag', place]
        .filter(Boolean)
        .join(' · ')
}

const sensors = (
    <>
        <PhoneSetting name="accuracyM" />
        <PhoneSetting name="permission" />
        <PhoneSetting name="nfc" />
    </>
)

export function PatrollerPanel(): ReactNode {
    const [phone, setPhone, phoneStore] = usePhone()
    const round = findCurrentRound(useMyRounds().data ?? [])
    const visits = round?.visits ?? []
    // A choice holds until the round moves on. Then the panel follows the app again.
    const progress = `${round?.id ?? ''} ${round?.progress.join() ?? ''}`
    const [choice, setChoice] = useState({ progress: '', seq: 0 })
    const chosen = visits.find(
        ({ seq }) => choice.progress === progress && choice.seq === seq,
    )
    const target = (chosen ?? findNextVisit(visits) ?? visits.at(-1))
        ?.checkpoint

    const travelToSite = useEffectEvent(() => {
        if (
            target &&
            (!phone.point ||
                metresBetween(phone.point, target) > ANOTHER_SITE_M)
        )
            setPhone({ point: getPointNear(target, NEARBY_M) })
    })
    useEffect(() => {
        travelToSite()
    }, [round?.id])

    if (!target)
        return <MemberPanel status="No round to walk">{sensors}</MemberPanel>

    const otherTag = visits.findLast(
        ({ checkpoint }) => checkpoint.nfcUid && checkpoint.id !== target.id,
    )?.checkpoint.nfcUid
    const hold = (tag?: string | null): void => {
        setPhone({ tag: tag ?? null })
    }
    const moveTo = (point: Point | null): void => {
        setPhone({ point, tag: null })
    }
    const walkToCheckpoint = (checkpoint: Point): void => {
        hold(null)
        walkTo(phoneStore, getPointNear(checkpoint, AT_CHECKPOINT_M))
    }

    return (
        <MemberPanel
            status={formatPhonePosition(phone, target)}
            shortcuts={
                <>
                    <PanelButton
                        main
                        icon="walk"
                        label="Walk there"
                        onPress={() => {
                            walkToCheckpoint(target)
                        }}
                    />
                    <PanelButton
                        main
                        icon="nfc"
                        label="Hold its tag"
                        disabled={!target.nfcUid}
                        onPress={() => {
                            hold(target.nfcUid)
                        }}
                    />
                </>
            }
        >
            <ButtonGroup title="Walk to">
                {visits.map(({ seq, checkpoint }) => (
                    <PanelButton
                        key={seq}
                        label={`${seq}  ${checkpoint.name}`}
                        chosen={checkpoint.id === target.id}
                        onPress={() => {
                            setChoice({ progress, seq })
                            walkToCheckpoint(checkpoint)
                        }}
                    />
                ))}
            </ButtonGroup>
            <ButtonGroup title="Stand away from it">
                {DISTANCES_M.map((metres) => (
                    <PanelButton
                        key={metres}
                        label={`${metres} m`}
                        onPress={() => {
                            moveTo(getPointNear(target, metres))
                        }}
                    />
                ))}
                <PanelButton
                    label="No fix"
                    onPress={() => {
                        moveTo(null)
                    }}
                />
            </ButtonGroup>
            <ButtonGroup title="Hold a wrong tag">
                <PanelButton
                    label="Another checkpoint's"
                    disabled={!otherTag}
                    onPress={() => {
                        hold(otherTag)
                    }}
                />
                <PanelButton
                    label="An unknown one"
                    onPress={() => {
                        hold(newTagUid())
                    }}
                />
            </ButtonGroup>
            {sensors}
        </MemberPanel>
    )
}
