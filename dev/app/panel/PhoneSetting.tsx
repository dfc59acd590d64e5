import type { ReactNode } from 'react'
import type { PhoneState } from '../phone/simulatedPhone'
import { PanelButton } from './PanelButton'
import { ButtonGroup } from './ButtonGroup'
import { usePhone } from './usePhone'

const SETTINGS = {
    accuracyM: {
        title: 'GPS accuracy',
        values: { '±8 m': 8, '±25 m': 25, '±50 m': 50, 'Weak, ±80 m': 80 },
    },
    permission: {
        title: 'Location permission',
        values: {
            Always: 'always',
            'In use': 'foreground',
            Rough: 'approximate',
            Denied: 'denied',
            'Not asked': 'undetermined',
        },
    },
    nfc: {
        title: 'NFC',
        values: { On: 'ready', Off: 'off', 'Not fitted': 'absent' },
    },
    locked: { title: 'Screen', values: { Unlocked: false, Locked: true } },
    notifications: {
        title: 'Notification permission',
        values: { Allowed: 'granted', Inexact: 'inexact', Refused: 'denied' },
    },
    airplane: {
        title: 'Connection',
        values: { Online: false, 'Airplane mode': true },
    },
} as const satisfies {
    [Name in keyof PhoneState]?: {
        title: string
        values: Record<string, PhoneState[Name]>
    }
}

interface PhoneSettingProps {
    readonly name: keyof typeof SETTINGS
}

export function PhoneSetting({ name }: PhoneSettingProps): ReactNode {
    const [phone, setPhone] = usePhone()
    const { title, values } = SETTINGS[name]
    return (
        <ButtonGroup title={title}>
            {Object.entries<unknown>(values).map(([label, value]) => (
                <PanelButton
                    key={label}
                    label={label}
                    chosen={phone[name] === value}
                    onPress={() => {
                        setPhone({ [name]: value })
                    }}
                />
            ))}
        </ButtonGroup>
    )
}
