import { offsetPoint } from '@wardline/domain/geo/distance'
import { sitesApi } from '@wardline/domain/sites/api'
import { type ReactNode, useEffect, useState } from 'react'
import { useApiQuery } from '../../../src/context/useApiQuery'
import { newTagUid } from '../phone/newTagUid'
import { PanelButton } from './PanelButton'
import { ButtonGroup } from './ButtonGroup'
import { MemberPanel } from './MemberPanel'
import { PhoneSetting } from './PhoneSetting'
import { usePhone } from './usePhone'

const DEFAULT_POINT = { lat: 51.5074, lng: -0.0218 }
const WALK_DISTANCE_M = 80

export function AdminPanel(): ReactNode {
    const [{ point, tag }, setPhone] = usePhone()
    const sites = useApiQuery(sitesApi.list).data?.sites ?? []
    // Each walk turns a little, so that checkpoints registered one after another make a ring.
    const [bearing, setBearing] = useState(20)
    const here = point ?? DEFAULT_POINT

    useEffect(() => {
        if (!point) setPhone({ point: DEFAULT_POINT })
    }, [point, setPhone])

    return (
        <MemberPanel
            status={
                tag
                    ? 'A new tag is against the phone'
                    : `At ${here.lat.toFixed(5)}, ${here.lng.toFixed(5)}`
            }
            shortcuts={
                <>
                    <PanelButton
                        main
                        icon="walk"
                        label={`Walk ${WALK_DISTANCE_M} m`}
                        onPress={() => {
                            setPhone({
                                point: offsetPoint(
                                    here,
                                    WALK_DISTANCE_M,
                                    bearing,
                                ),
                                tag: null,
                            })
                            setBearing(bearing + 50)
                        }}
                    />
                    <PanelButton
                        main
                        icon="nfc"
                        label="Hold a new tag"
                        onPress={() => {
                            setPhone({ tag: newTagUid() })
                        }}
                    />
                </>
            }
        >
            {sites.length > 0 && (
                <ButtonGroup title="Go to a site">
                    {sites.map(({ id, name, lat, lng }) => (
                        <PanelButton
                            key={id}
                            label={name}
                            onPress={() => {
                                setPhone({ point: { lat, lng } })
                            }}
                        />
                    ))}
                </ButtonGroup>
            )}
            <PhoneSetting name="accuracyM" />
            <PhoneSetting name="permission" />
            <PhoneSetting name="nfc" />
        </MemberPanel>
    )
}
