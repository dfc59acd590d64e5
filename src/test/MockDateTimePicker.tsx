import { View } from 'react-native'

/** Takes the events of the system's date and time picker, which is native on both phones. */
export function MockDateTimePicker(props: object) {
    return <View {...props} aria-label="System picker" />
}
