import { offsetPoint } from '@wardline/domain/geo/distance'
import { sitesApi } from '@wardline/domain/sites/api'
import { type ReactNode, useEffect, useState } from 'react'
import { useApiQuery } from '../../../src/context/useApiQuery'
import { newTagUid } from '../phone/newTagUid'
import { Key } from './Key'
import { KeyGroup } from './KeyGroup'
import { MemberPanel } from './MemberPanel'
import { PhoneSetting } from './PhoneSetting'
import { usePhone } from './usePhone'

const DOCKLANDS = { lat: 51.5074, lng: -0.0218 }
const STRIDE_M = 80

export function AdminPanel(): ReactNode {
    const [{ point, tag }, setPhone] = usePhone()
    const sites = useApiQuery(sitesApi.list).data?.sites ?? []
    // Each walk turns a little, so that checkpoints registered one after another make a ring.
    const [bearing, setBearing] = useState(20)
    const here = point ?? DOCKLANDS

    useEffect(() => {
        if (!point) setPhone({ point: DOCKLANDS })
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
                    <Key
                        main
                        icon="walk"
                        label={`Walk ${STRIDE_M} m`}
                        onPress={() => {
                            setPhone({
                                point: offsetPoint(here, STRIDE_M, bearing),
                                tag: null,
                            })
                            setBearing(bearing + 50)
                        }}
                    />
                    <Key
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
                <KeyGroup title="Go to a site">
                    {sites.map(({ id, name, lat, lng }) => (
                        <Key
                            key={id}
                            label={name}
                            onPress={() => {
                                setPhone({ point: { lat, lng } })
                            }}
                        />
                    ))}
                </KeyGroup>
            )}
            <PhoneSetting name="accuracyM" />
            <PhoneSetting name="permission" />
            <PhoneSetting name="nfc" />
        </MemberPanel>
    )
}
