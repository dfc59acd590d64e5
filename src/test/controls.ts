import { screen } from '@testing-library/react-native'

export function findControl(role: string, label: string | RegExp) {
    // Testing Library takes a leading icon's character for part of the name.
    const name =
        typeof label === 'string' ? new RegExp(`^\\W*${label}$`) : label
    return screen.findByRole(role, { name })
}

export function button(label: string) {
    return findControl('button', label)
}
