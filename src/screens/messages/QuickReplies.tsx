import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { BaseButton } from '../../components/BaseButton'
import { PressGuard } from '../../components/PressGuard'

const REPLIES = {
    patroller: ['allClear', 'runningLate', 'callMe'],
    desk: ['understood', 'areYouSafe', 'helpComing'],
    patrollerInEmergency: ['yes', 'no', 'hurt'],
    deskInEmergency: ['areYouHurt', 'helpComing'],
} as const

interface QuickRepliesProps {
    readonly set: keyof typeof REPLIES
    readonly disabled?: boolean
    /** For a row that scrolls sideways. */
    readonly oneLine?: boolean
    readonly onPick: (body: string) => void
}

export function QuickReplies({
    set,
    disabled,
    oneLine,
    onPick,
}: QuickRepliesProps): ReactNode {
    const { t } = useTranslation()
    // Each pick resets the `PressGuard`, so that a double tap sends one reply.
    const [picks, setPicks] = useState(0)
    const replies = REPLIES[set].map((reply) => t(`messages.quick.${reply}`))
    return (
        <PressGuard resetKey={picks}>
            <View
                className={`flex-row gap-2 ${oneLine ? '' : 'max-w-md flex-wrap'}`}
            >
                {replies.map((body) => (
                    <BaseButton
                        key={body}
                        compact
                        label={body}
                        disabled={disabled}
                        mode={
                            set === 'patrollerInEmergency'
                                ? 'contained-tonal'
                                : 'outlined'
                        }
                        style={{ flexGrow: 1 }}
                        onPress={() => {
                            setPicks(picks + 1)
                            onPick(body)
                        }}
                    />
                ))}
            </View>
        </PressGuard>
    )
}
