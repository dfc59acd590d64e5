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
import { Key } from './Key'
import { KeyGroup } from './KeyGroup'
import { MemberPanel } from './MemberPanel'
import { PhoneSetting } from './PhoneSetting'
import { usePhone } from './usePhone'

const AT_HAND_M = 2
const NEARBY_M = 15
const DISTANCES_M = [20, 40, 80, 200]
const ANOTHER_SITE_M = 1000

function shortOf(checkpoint: Point, metres: number): Point {
    return offsetPoint(checkpoint, metres, 200)
}

function roundAtHand(rounds: readonly Round[]): Round | undefined {
    return (
        rounds.find(({ status }) => status === 'in_progress') ??
        rounds.find(({ status }) => status === 'scheduled')
    )
}

function whereabouts(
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
    const [phone, setPhone, carried] = usePhone()
    const round = roundAtHand(useMyRounds().data ?? [])
    const visits = round?.visits ?? []
    // A choice holds until the round moves on. Then the panel follows the app again.
    const stage = `${round?.id ?? ''} ${round?.progress.join() ?? ''}`
    const [choice, setChoice] = useState({ stage: '', seq: 0 })
    const chosen = visits.find(
        ({ seq }) => choice.stage === stage && choice.seq === seq,
    )
    const target = (chosen ?? findNextVisit(visits) ?? visits.at(-1))
        ?.checkpoint

    const travelToSite = useEffectEvent(() => {
        if (
            target &&
            (!phone.point ||
                metresBetween(phone.point, target) > ANOTHER_SITE_M)
        )
            setPhone({ point: shortOf(target, NEARBY_M) })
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
    const setOffFor = (checkpoint: Point): void => {
        hold(null)
        walkTo(carried, shortOf(checkpoint, AT_HAND_M))
    }

    return (
        <MemberPanel
            status={whereabouts(phone, target)}
            shortcuts={
                <>
                    <Key
                        main
                        icon="walk"
                        label="Walk there"
                        onPress={() => {
                            setOffFor(target)
                        }}
                    />
                    <Key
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
            <KeyGroup title="Walk to">
                {visits.map(({ seq, checkpoint }) => (
                    <Key
                        key={seq}
                        label={`${seq}  ${checkpoint.name}`}
                        chosen={checkpoint.id === target.id}
                        onPress={() => {
                            setChoice({ stage, seq })
                            setOffFor(checkpoint)
                        }}
                    />
                ))}
            </KeyGroup>
            <KeyGroup title="Stand away from it">
                {DISTANCES_M.map((metres) => (
                    <Key
                        key={metres}
                        label={`${metres} m`}
                        onPress={() => {
                            moveTo(shortOf(target, metres))
                        }}
                    />
                ))}
                <Key
                    label="No fix"
                    onPress={() => {
                        moveTo(null)
                    }}
                />
            </KeyGroup>
            <KeyGroup title="Hold a wrong tag">
                <Key
                    label="Another checkpoint's"
                    disabled={!otherTag}
                    onPress={() => {
                        hold(otherTag)
                    }}
                />
                <Key
                    label="An unknown one"
                    onPress={() => {
                        hold(newTagUid())
                    }}
                />
            </KeyGroup>
            {sensors}
        </MemberPanel>
    )
}
