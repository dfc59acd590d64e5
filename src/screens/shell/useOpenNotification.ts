import { router } from 'expo-router'
import { useEffect } from 'react'
import { useServices } from '../../context/ServicesContext'

/** Opens the screen of a notification that was tapped, unless a prompt has to be answered first. */
export function useOpenNotification(): void {
    const { devices, prompts } = useServices()

    useEffect(
        () =>
            devices.notifier?.onTap((href) => {
                if (!prompts.store.getState().prompt) router.navigate(href)
            }),
        [devices, prompts],
    )
}
